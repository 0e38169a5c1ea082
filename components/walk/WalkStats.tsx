import { StatsCard } from '@/components/ui/StatsCard';
import { useLocale } from '@/lib/hooks/useSettings';
import { formatWalkPace } from '@/lib/walk/walkText';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { NO_VALUE } from '@/utils/formatText';

export function WalkStats({ distanceM, durationSec }: { distanceM: number; durationSec: number }) {
  const locale = useLocale();
  const { t, units } = locale;
  return (
    <StatsCard
      stats={[
        { label: t('stats.distance'), value: formatDistance(distanceM, locale) },
        { label: t('stats.time'), value: formatDuration(durationSec) },
        {
          label: t('stats.pace', { unit: units }),
          value: formatWalkPace(durationSec, distanceM, units) ?? NO_VALUE,
        },
      ]}
    />
  );
}
