import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { BucketSeries } from '@/lib/history/buckets';
import { useLocale } from '@/lib/hooks/useSettings';
import { sumNumbers } from '@/utils/collections';
import { formatTotalDistance, METRES_PER_UNIT } from '@/utils/formatDistance';

import { BucketChart } from './BucketChart';

const TRAINING_METRICS = {
  clicks: { field: 'clickCount', unitKey: 'history.chart.clickUnit' },
  sessions: { field: 'sessionCount', unitKey: 'history.chart.sessionUnit' },
} as const;

type TrainingMetric = keyof typeof TRAINING_METRICS;

function ChartFigure({ value, caption }: { value: string; caption: string }) {
  return (
    <View accessible className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="secondary">{caption}</Text>
    </View>
  );
}

export function TrainingChartCard({ series }: { series: BucketSeries }) {
  const { t, numberFormat } = useLocale();
  const [metric, setMetric] = useState<TrainingMetric>('clicks');
  const { field, unitKey } = TRAINING_METRICS[metric];
  const values = series.buckets.map(({ totals }) => totals[field]);
  const total = sumNumbers(values);
  return (
    <Card className="gap-1 px-4 pb-3 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ChartFigure value={numberFormat.format(total)} caption={t(unitKey, { count: total })} />
        <SegmentedControl<TrainingMetric>
          label={t('history.chart.metric')}
          values={['clicks', 'sessions']}
          selectedValue={metric}
          getLabel={(value) => t(`stats.${value}`)}
          onChange={setMetric}
        />
      </View>
      <BucketChart
        series={series}
        values={values}
        color="primary"
        formatValue={(count) => t(`counts.${metric}`, { count })}
      />
    </Card>
  );
}

export function DistanceChartCard({ series }: { series: BucketSeries }) {
  const locale = useLocale();
  const { t } = locale;
  const metresPerUnit = METRES_PER_UNIT[locale.units];
  const values = series.buckets.map(({ totals }) => totals.distanceM / metresPerUnit);
  const formatValue = (value: number) => formatTotalDistance(value * metresPerUnit, locale);
  const isWeekly = series.unit === 'week';
  return (
    <Card className="gap-2 px-4 pb-3 pt-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <ChartFigure
          value={formatValue(sumNumbers(isWeekly ? values.slice(-1) : values))}
          caption={t(isWeekly ? 'history.chart.thisWeek' : 'history.chart.total')}
        />
        <Text role="heading" className="font-semibold text-sm text-walk">
          {t(isWeekly ? 'history.chart.weeklyDistance' : 'history.chart.monthlyDistance')}
        </Text>
      </View>
      <BucketChart series={series} values={values} color="walk" formatValue={formatValue} />
    </Card>
  );
}
