import { useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { getAxisMaximum, getLabelIndexes } from '@/lib/history/chartAxis';
import { useLocale } from '@/lib/hooks/useSettings';
import { usePalette } from '@/lib/hooks/useTheme';
import { fontFamilies } from '@/lib/theme/fonts';
import type { ColorName } from '@/lib/theme/palette';

import { Text } from './Text';

const PLOT_TOP = 10;
const PLOT_HEIGHT = 84;
const BASELINE = PLOT_TOP + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE + 20;
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 2;
const AXIS_CHARACTER_WIDTH = 7;

interface BarChartProps {
  values: number[];
  width: number;
  color: ColorName;
  /** Read out by a screen reader instead of the bars. */
  summary: string;
  maxAxisLabelCount: number;
  getAxisLabel(barIndex: number): string;
  getBarDescription(barIndex: number): string;
}

function getBarPath(centerX: number, width: number, height: number): string {
  const radius = Math.min(6, width / 2, height);
  const top = BASELINE - height;
  const left = centerX - width / 2;
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  return `M${left} ${BASELINE}V${top + radius}${corner} ${-radius}h${width - 2 * radius}${corner} ${radius}V${BASELINE}z`;
}

export function BarChart(props: BarChartProps) {
  const { values, width, color, summary, maxAxisLabelCount } = props;
  const palette = usePalette();
  const { t, numberFormat } = useLocale();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const growth = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));
  useEffect(() => growth.set(withTiming(1, { duration: 450 })), [growth]);

  const isEmpty = values.every((value) => value === 0);
  const axisMaximum = getAxisMaximum(Math.max(...values));
  const plotWidth = width - 10 - numberFormat.format(axisMaximum).length * AXIS_CHARACTER_WIDTH;
  const slotWidth = plotWidth / values.length;
  const getCenterX = (barIndex: number) => (barIndex + 0.5) * slotWidth;
  const barPaths = values.map((value, barIndex) => {
    if (value === 0) return '';
    const height = Math.max((value / axisMaximum) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
    return getBarPath(getCenterX(barIndex), Math.min(slotWidth * 0.66, MAX_BAR_WIDTH), height);
  });
  const labelStyle = {
    fill: palette['muted-foreground'],
    fontFamily: fontFamilies.medium,
    fontSize: 12,
  };

  function selectBar({ nativeEvent }: GestureResponderEvent) {
    const barIndex = Math.floor(nativeEvent.locationX / slotWidth);
    setTouchedIndex(Math.min(Math.max(barIndex, 0), values.length - 1));
  }

  return (
    <View>
      <Svg width={width} height={CHART_HEIGHT}>
        {[0, 0.5, 1].map((fraction) => {
          const y = BASELINE - fraction * PLOT_HEIGHT;
          const dashes = fraction === 0 ? undefined : [3, 3];
          return (
            <G key={fraction}>
              <Line x2={plotWidth} y1={y} y2={y} stroke={palette.border} strokeDasharray={dashes} />
              <SvgText x={width} y={y + 4} textAnchor="end" {...labelStyle}>
                {numberFormat.format(axisMaximum * fraction)}
              </SvgText>
            </G>
          );
        })}
        {getLabelIndexes(values.length, maxAxisLabelCount).map((barIndex) => {
          const label = props.getAxisLabel(barIndex);
          const halfWidth = (label.length * AXIS_CHARACTER_WIDTH) / 2;
          const x = Math.min(Math.max(getCenterX(barIndex), halfWidth), width - halfWidth);
          return (
            <SvgText key={barIndex} x={x} y={BASELINE + 17} textAnchor="middle" {...labelStyle}>
              {label}
            </SvgText>
          );
        })}
      </Svg>
      <Animated.View style={[{ position: 'absolute', transformOrigin: 'bottom' }, growthStyle]}>
        <Svg width={width} height={BASELINE}>
          <Path d={barPaths.join('')} fill={palette[color]} opacity={0.45} />
          <Path d={barPaths[touchedIndex ?? values.length - 1]} fill={palette[color]} />
        </Svg>
      </Animated.View>
      {isEmpty && (
        <View
          className="absolute items-center justify-center"
          style={{ top: PLOT_TOP, width: plotWidth, height: PLOT_HEIGHT }}
        >
          <Text variant="secondary" className="bg-card px-2 text-center">
            {t('history.chart.empty')}
          </Text>
        </View>
      )}
      {touchedIndex !== null && !isEmpty && (
        <View className="absolute -top-2 flex-row" style={{ width }}>
          <View style={{ flexGrow: touchedIndex }} />
          <View className="shrink rounded-lg bg-foreground px-2 py-1">
            <Text className="font-semibold text-xs text-background">
              {props.getBarDescription(touchedIndex)}
            </Text>
          </View>
          <View style={{ flexGrow: values.length - touchedIndex }} />
        </View>
      )}
      {/* An empty view on top, so that locationX is always relative to the chart. */}
      <View
        accessible
        role="img"
        aria-label={summary}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectBar}
        onResponderMove={selectBar}
      />
    </View>
  );
}
