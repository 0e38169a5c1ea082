import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCardContentWidth } from '@/lib/hooks/useScreenSize';
import { cn } from '@/utils/cn';

import { Card } from './Card';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface StatsCardProps {
  stats: { label: string; value: string }[];
  isLarge?: boolean;
  trailing?: ReactNode;
}

const FIGURE_FONT_SIZE = 26;
const LARGE_FIGURE_FONT_SIZE = 38;
const TRAILING_WIDTH = 48;
/** The width of a tabular digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

export function StatsCard({ stats, isLarge, trailing }: StatsCardProps) {
  const columnWidth = (useCardContentWidth() - (trailing ? TRAILING_WIDTH : 0)) / stats.length;
  const maxCharacterCount = Math.max(...stats.map(({ value }) => value.length));
  const fullFontSize = isLarge ? LARGE_FIGURE_FONT_SIZE : FIGURE_FONT_SIZE;
  // The figures shrink together, and the line height stays, so that the card never changes size.
  const figureStyle = {
    fontSize: Math.min(fullFontSize, columnWidth / (maxCharacterCount * CHARACTER_WIDTH_RATIO)),
    lineHeight: Math.round(fullFontSize * 1.22),
  };
  return (
    <Card className="shrink-0 flex-row items-center py-3">
      {stats.map(({ label, value }, statIndex) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={cn('flex-1 items-center border-border px-1', statIndex > 0 && 'border-l')}
        >
          <Text
            variant="display"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={figureStyle}
          >
            {value}
          </Text>
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            className="font-medium text-[13px] leading-[18px] text-muted-foreground"
          >
            {label}
          </Text>
        </View>
      ))}
      {trailing}
    </Card>
  );
}
