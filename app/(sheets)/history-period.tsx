import { router } from 'expo-router';

import { getPeriodLabel } from '@/components/history/HistoryFilterBar';
import { ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { type Period, PERIODS } from '@/lib/history/filter';
import { useHistoryFilter } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';

export default function HistoryPeriodSheet() {
  const { t } = useLocale();
  const { filter, updateFilter } = useHistoryFilter();

  function choosePeriod(period: Period) {
    router.back();
    updateFilter({ period });
  }

  return (
    <Sheet title={t('history.period')}>
      <ListCard role="radiogroup">
        {PERIODS.map((period) => (
          <OptionRow
            key={period}
            title={getPeriodLabel(period, t)}
            isSelected={period === filter.period}
            onPress={() => choosePeriod(period)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
