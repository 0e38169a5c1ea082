import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/utils/cn';

import { Card } from './Card';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface StatsCardProps {
  stats: { label: string; value: string }[];
  isLarge?: boolean;
  trailing?: ReactNode;
}

/** Above this many characters in a row of figures, they are set smaller to fit a narrow phone. */
const MAX_FULL_SIZE_CHARACTER_COUNT = 14;

export function StatsCard({ stats, isLarge, trailing }: StatsCardProps) {
  const characterCount = stats.map((stat) => stat.value).join('').length;
  const regularSize =
    characterCount > MAX_FULL_SIZE_CHARACTER_COUNT ? 'text-2xl leading-8' : 'text-3xl';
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
            className={isLarge ? 'text-4xl' : regularSize}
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
