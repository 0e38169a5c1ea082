import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/layout/EmptyState';
import { Button } from '@/components/ui/Button';
import { createEntryDogIdsLookup, type HistoryEntry } from '@/lib/history/entries';
import { createHistoryScope, createHistoryView } from '@/lib/history/historyView';
import { useDogs } from '@/lib/hooks/useDogs';
import { useEntries, useHistoryFilter, useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStartTraining } from '@/lib/hooks/useStartTraining';

import { DistanceChartCard, TrainingChartCard } from './ChartCards';
import { EntryList } from './EntryList';
import { HistoryFilterBar } from './HistoryFilterBar';
import { StreakCard } from './StreakCard';

function NoHistory() {
  const startTraining = useStartTraining(useHistoryFilter().filter.dogId);
  const { t } = useLocale();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button label={t('profile.startTraining')} onPress={startTraining} />
    </EmptyState>
  );
}

function NoMatch() {
  const { t } = useLocale();
  const { updateFilter } = useHistoryFilter();
  return (
    <EmptyState
      icon={Search}
      tone="neutral"
      title={t('history.noMatchTitle')}
      message={t('history.noMatchMessage')}
    >
      <Button
        variant="outline"
        label={t('history.showEverything')}
        onPress={() => updateFilter({ type: 'all', period: 'all' })}
      />
    </EmptyState>
  );
}

export function HistoryContent() {
  const { firstWeekday } = useLocale();
  const { filter } = useHistoryFilter();
  const dogs = useDogs();
  const allEntries = useEntries();
  const today = useToday();
  const scope = useMemo(
    () => createHistoryScope(allEntries, filter.dogId, today, firstWeekday),
    [allEntries, filter.dogId, today, firstWeekday],
  );
  const view = useMemo(
    () => createHistoryView(scope, filter.type, filter.period),
    [scope, filter.type, filter.period],
  );
  const showsAllDogs = filter.dogId === null;
  const getEntryDogs = useMemo(() => {
    if (!showsAllDogs) return undefined;
    const getDogIds = createEntryDogIdsLookup(allEntries);
    return (entry: HistoryEntry) => dogs.filter((dog) => getDogIds(entry).includes(dog.id));
  }, [showsAllDogs, allEntries, dogs]);
  const hasHistory = scope.entries.length > 0;
  const hasEntries = view.entries.length > 0;

  return (
    <EntryList
      entries={view.entries}
      getEntryDogs={getEntryDogs}
      ListHeaderComponent={
        <View className="gap-3">
          {hasHistory && <HistoryFilterBar />}
          <StreakCard streak={scope.streak} days={view.calendarDays} />
          {hasEntries && filter.type !== 'walk' && <TrainingChartCard series={view.training} />}
          {hasEntries && filter.type !== 'session' && <DistanceChartCard series={view.walking} />}
        </View>
      }
      ListEmptyComponent={<View className="pt-4">{hasHistory ? <NoMatch /> : <NoHistory />}</View>}
    />
  );
}
