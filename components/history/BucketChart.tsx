import { BarChart } from '@/components/ui/BarChart';
import type { BucketSeries } from '@/lib/history/buckets';
import { getDayStart } from '@/lib/history/days';
import { useToday } from '@/lib/hooks/useHistory';
import { useCardContentWidth } from '@/lib/hooks/useScreenSize';
import { useLocale } from '@/lib/hooks/useSettings';
import type { ColorName } from '@/lib/theme/palette';
import { sumNumbers } from '@/utils/collections';
import { type DatePattern, formatDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

const WEEK_DAY_COUNT = 7;
const DATE_LABEL_WIDTH = 76;

interface BucketChartProps {
  series: BucketSeries;
  /** One for each bucket. */
  values: number[];
  color: ColorName;
  formatValue(value: number): string;
}

/** A bar chart over days, weeks or months, with its date labels and its spoken summary. */
export function BucketChart({ series, values, color, formatValue }: BucketChartProps) {
  const { unit, buckets } = series;
  const locale = useLocale();
  const { t } = locale;
  const width = useCardContentWidth();
  const today = useToday();
  const datePattern = unit === 'month' ? 'monthYear' : 'dayMonth';
  const isSingleWeek = unit === 'day' && buckets.length === WEEK_DAY_COUNT;

  function formatBucketStart(bucketIndex: number, pattern: DatePattern): string {
    return formatDate(getDayStart(buckets[bucketIndex]?.firstDay ?? 0), pattern, locale);
  }

  function getAxisLabel(bucketIndex: number): string {
    if (isSingleWeek) return formatBucketStart(bucketIndex, 'weekdayInitial').toUpperCase();
    return formatBucketStart(bucketIndex, unit === 'month' ? 'monthYearShort' : 'dayMonth');
  }

  function getBucketName(bucketIndex: number): string {
    const date = formatBucketStart(bucketIndex, datePattern);
    return unit === 'week' ? t('history.chart.weekOf', { date }) : date;
  }

  const highestValue = Math.max(...values);
  const summary = t(highestValue > 0 ? 'history.chart.summary' : 'history.chart.emptySummary', {
    first: formatBucketStart(0, datePattern),
    last: formatDate(getDayStart(today), datePattern, locale),
    total: formatValue(sumNumbers(values)),
    highest: formatValue(highestValue),
    highestDate: getBucketName(values.lastIndexOf(highestValue)),
  });

  return (
    <BarChart
      // A touched bar belongs to one range, so another range starts afresh.
      key={`${unit}-${buckets.length}`}
      values={values}
      width={width}
      color={color}
      summary={summary}
      maxAxisLabelCount={isSingleWeek ? WEEK_DAY_COUNT : Math.floor(width / DATE_LABEL_WIDTH)}
      getAxisLabel={getAxisLabel}
      getBarDescription={(bucketIndex) =>
        joinDetails(getBucketName(bucketIndex), formatValue(values[bucketIndex] ?? 0))
      }
    />
  );
}
