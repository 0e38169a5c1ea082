import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Gradient } from '@/components/ui/Gradient';
import { usePalette } from '@/lib/hooks/useTheme';

/** The landscape behind the walk's main figure. It turns grey while nothing is measured. */
export function WalkPanel({ isPaused, children }: { isPaused?: boolean; children: ReactNode }) {
  const hillColor = usePalette()['on-fill'];
  return (
    <View className="grow overflow-hidden rounded-3xl">
      {isPaused ? (
        <Gradient from="neutral-fill" to="neutral-fill-end" />
      ) : (
        <Gradient from="walk-fill" to="walk-fill-end" />
      )}
      <View aria-hidden className="absolute inset-x-0 bottom-0 h-[22%]">
        <Svg width="100%" height="100%" viewBox="0 0 360 90" preserveAspectRatio="none">
          <Path d="M0 42C60 0 110-4 180 24s120 24 180 2v64H0z" fill={hillColor} opacity={0.07} />
          <Path d="M0 70c70-24 110-24 190-8s120 12 170-6v34H0z" fill={hillColor} opacity={0.07} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
