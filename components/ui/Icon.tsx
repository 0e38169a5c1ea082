import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { usePalette } from '@/lib/hooks/useTheme';
import type { ColorName } from '@/lib/theme/palette';
import { cn } from '@/utils/cn';

import { type Tone, TONES } from './tones';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20, isFilled }: IconProps) {
  const paint = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph color={paint} fill={isFilled ? paint : 'none'} size={size} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  isLarge?: boolean;
}

/** An icon on a tinted square, for the start of a row. */
export function IconTile({ icon, tone, isLarge }: IconTileProps) {
  return (
    <View
      className={cn(
        'items-center justify-center',
        isLarge ? 'size-11 rounded-xl' : 'size-9 rounded-[11px]',
        TONES[tone].background,
      )}
    >
      <Icon icon={icon} color={TONES[tone].color} size={isLarge ? 22 : 19} />
    </View>
  );
}
