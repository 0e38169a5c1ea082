import type { ReactNode } from 'react';

import { StatsCard } from '@/components/ui/StatsCard';
import { getClicksPerMinute } from '@/lib/clicker/session';
import { useLocale } from '@/lib/hooks/useSettings';
import { formatDuration } from '@/utils/formatDuration';
import { NO_VALUE } from '@/utils/formatText';

interface SessionStatsProps {
  clickCount: number;
  durationSec: number;
  trailing?: ReactNode;
}

export function SessionStats({ clickCount, durationSec, trailing }: SessionStatsProps) {
  const { t, numberFormat } = useLocale();
  const clicksPerMinute = getClicksPerMinute(clickCount, durationSec);
  return (
    <StatsCard
      stats={[
        { label: t('stats.clicks'), value: numberFormat.format(clickCount) },
        { label: t('stats.time'), value: formatDuration(durationSec) },
        {
          label: t('stats.perMinute'),
          value: clicksPerMinute === undefined ? NO_VALUE : numberFormat.format(clicksPerMinute),
        },
      ]}
      trailing={trailing}
    />
  );
}
