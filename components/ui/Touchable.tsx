import { Pressable, type PressableProps } from 'react-native';

import { cn } from '@/utils/cn';

/** The base of every control: a 48 pt target with a pressed state, and silent for the dog's sake. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      android_disableSound
      className={cn('min-h-12 min-w-12 active:opacity-60', className)}
      {...props}
    />
  );
}
