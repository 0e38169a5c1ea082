import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: LucideIcon }) {
  const { background, color, text } = TONES[tone];
  return (
    <View className={cn('flex-row items-center gap-1 rounded-full px-2 py-0.5', background)}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text className={cn('font-bold text-xs', text)}>{label}</Text>
    </View>
  );
}
