import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ENTRY_TYPE_FILTERS, type Period } from '@/lib/history/filter';
import { useHistoryFilter } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import type { Translate } from '@/lib/i18n/translate';

/** With less room than this beside the period, the period moves to a second line. */
const MIN_TYPE_FILTER_WIDTH = 176;

export function getPeriodLabel(period: Period, t: Translate): string {
  return period === 'all' ? t('history.allTime') : t('counts.days', { count: period });
}

export function HistoryFilterBar() {
  const { t } = useLocale();
  const { filter, updateFilter } = useHistoryFilter();
  const { fontScale } = useWindowDimensions();
  const periodLabel = getPeriodLabel(filter.period, t);
  return (
    <View className="-my-1 flex-row flex-wrap justify-end gap-x-1.5">
      <View className="shrink grow" style={{ flexBasis: MIN_TYPE_FILTER_WIDTH * fontScale }}>
        <SegmentedControl
          label={t('history.type')}
          values={ENTRY_TYPE_FILTERS}
          selectedValue={filter.type}
          getLabel={(type) => t(`history.types.${type}`)}
          onChange={(type) => updateFilter({ type })}
          isFullWidth
        />
      </View>
      <Chip
        aria-label={t('history.changePeriod', { period: periodLabel })}
        label={periodLabel}
        trailing={<Icon icon={ChevronDown} size={16} />}
        onPress={() => router.navigate('/history-period')}
      />
    </View>
  );
}
