import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/lib/hooks/useTheme';
import type { ColorName } from '@/lib/theme/palette';

const STROKE_WIDTH = 4;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: ColorName;
  children?: ReactNode;
}

export function ProgressRing({ fraction, size, color, children }: ProgressRingProps) {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={palette.muted} />
        <Circle
          {...ring}
          stroke={palette[color]}
          strokeDasharray={[circumference * fraction, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
