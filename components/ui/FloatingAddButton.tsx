import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { usePalette } from '@/lib/hooks/useTheme';

import { IconButton } from './IconButton';

export function FloatingAddButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <View
      className="absolute bottom-4 right-4 rounded-full"
      style={{ boxShadow: `0 6px 14px ${usePalette().shadow}` }}
    >
      <IconButton
        icon={Plus}
        label={label}
        color="on-fill"
        iconSize={26}
        className="size-14 rounded-full bg-primary-fill"
        onPress={onPress}
      />
    </View>
  );
}
