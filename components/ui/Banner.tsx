import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { cn } from '@/utils/cn';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  title?: string;
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
  dismissal?: { label: string; disabled?: boolean; onPress(): void };
}

export function Banner({
  title,
  message,
  tone,
  icon = CircleAlert,
  action,
  dismissal,
}: BannerProps) {
  const { background, color, text } = TONES[tone];
  return (
    <View className={cn('flex-row items-start rounded-xl pl-3.5', background)}>
      <View className="h-12 justify-center">
        <Icon icon={icon} color={color} size={18} />
      </View>
      <View
        className={cn(
          'flex-1 pl-2.5 pt-3.5',
          dismissal ? 'pr-0' : 'pr-3.5',
          action ? 'pb-0' : 'pb-3.5',
        )}
      >
        {title && <Text className={cn('font-bold text-sm', text)}>{title}</Text>}
        <Text className={cn('font-medium text-sm', text)}>{message}</Text>
        {action && (
          <Touchable className="-mt-1.5 justify-center self-start" onPress={action.onPress}>
            <Text className={cn('font-bold text-sm underline', text)}>{action.label}</Text>
          </Touchable>
        )}
      </View>
      {dismissal && <IconButton icon={X} color={color} iconSize={18} {...dismissal} />}
    </View>
  );
}

/** The failure of something that the user just did, which a screen reader reads out at once. */
export function ErrorBanner({ message }: { message: string }) {
  useAnnouncement(message);
  return <Banner tone="destructive" message={message} />;
}
