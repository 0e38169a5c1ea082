import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { usePalette } from '@/lib/hooks/useTheme';

const WIDTH = 68;
const HEIGHT = 26;
const PADDING = 4;

interface SparklineProps {
  /** Oldest first. The last value is marked with a dot. */
  values: number[];
  minValue: number;
  maxValue: number;
}

export function Sparkline({ values, minValue, maxValue }: SparklineProps) {
  const { primary } = usePalette();
  const stepX = (WIDTH - 2 * PADDING) / Math.max(values.length - 1, 1);
  const points = values.map((value, valueIndex) => ({
    x: WIDTH - PADDING - (values.length - 1 - valueIndex) * stepX,
    y: PADDING + ((maxValue - value) / (maxValue - minValue)) * (HEIGHT - 2 * PADDING),
  }));
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={3} fill={primary} />
      </Svg>
    </View>
  );
}
