import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIsNarrowScreen } from '@/lib/hooks/useScreenSize';
import { usePalette } from '@/lib/hooks/useTheme';
import type { ColorName } from '@/lib/theme/palette';

const REGULAR_BARS = { pitch: 4.5, width: 2.5 };
const NARROW_BARS = { pitch: 3, width: 1.8 };
const HEIGHT = 26;

/** `levels` are from 0 to 1. The round line cap draws a silent bar as a dot. */
export function Waveform({ levels, color }: { levels: readonly number[]; color: ColorName }) {
  const { pitch, width } = useIsNarrowScreen() ? NARROW_BARS : REGULAR_BARS;
  const bars = levels.map((level, barIndex) => {
    const length = Math.max(level * (HEIGHT - width), 0.1);
    return `M${(barIndex + 0.5) * pitch} ${(HEIGHT - length) / 2}v${length}`;
  });
  return (
    <View aria-hidden>
      <Svg width={levels.length * pitch} height={HEIGHT}>
        <Path
          d={bars.join('')}
          stroke={usePalette()[color]}
          strokeWidth={width}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
