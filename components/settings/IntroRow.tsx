import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function IntroRow({
  icon,
  title,
  message,
}: {
  icon: LucideIcon;
  title?: string;
  message: string;
}) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone="primary" isLarge />
      <View className="flex-1">
        {title && <Text variant="section">{title}</Text>}
        <Text className="text-muted-foreground">{message}</Text>
      </View>
    </View>
  );
}
