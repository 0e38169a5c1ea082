import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/dogs/Mascot';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';
import { useIsShortScreen } from '@/lib/hooks/useScreenSize';
import { cn } from '@/utils/cn';

interface EmptyStateProps {
  /** Shown as a badge on the mascot. */
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps) {
  const { background, color } = TONES[tone];
  const isShort = useIsShortScreen();
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-4">
      <View className="mb-2">
        <View
          className={cn(
            'items-center justify-end overflow-hidden rounded-full',
            isShort ? 'size-24' : 'size-32',
            background,
          )}
        >
          <Mascot size={isShort ? 90 : 120} />
        </View>
        <View
          className={cn(
            'absolute -bottom-2 -right-4 size-12 items-center justify-center rounded-full border-4 border-background',
            background,
          )}
        >
          <Icon icon={icon} color={color} />
        </View>
      </View>
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      <Text className="text-center text-muted-foreground">{message}</Text>
      {children && <View className="gap-2 self-stretch pt-3">{children}</View>}
    </View>
  );
}
