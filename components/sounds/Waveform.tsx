import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/lib/hooks/useTheme';
import type { ColorName } from '@/lib/theme/palette';

const BAR_PITCH = 4.5;
const BAR_WIDTH = 2.5;
const HEIGHT = 26;

/** `levels` are from 0 to 1. The round line cap draws a silent bar as a dot. */
export function Waveform({ levels, color }: { levels: readonly number[]; color: ColorName }) {
  const bars = levels.map((level, barIndex) => {
    const length = Math.max(level * (HEIGHT - BAR_WIDTH), 0.1);
    return `M${(barIndex + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  return (
    <View aria-hidden>
      <Svg width={levels.length * BAR_PITCH} height={HEIGHT}>
        <Path
          d={bars.join('')}
          stroke={usePalette()[color]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
