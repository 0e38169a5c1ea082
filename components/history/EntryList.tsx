import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Dog } from '@/lib/db/schema';
import type { HistoryEntry } from '@/lib/history/entries';
import { useToday } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';
import { cn } from '@/utils/cn';
import { formatDayHeading } from '@/utils/formatDate';

import { EntryRow } from './EntryRow';

type ListSlots = 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent';

interface EntryListProps extends Pick<FlashListProps<HistoryEntry>, ListSlots> {
  entries: readonly HistoryEntry[];
  /** Given when the list mixes dogs, to mark each row with its own. */
  getEntryDogs?(entry: HistoryEntry): Dog[];
}

const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 12 };
// A filter change replaces the rows, and the charts above them must stay where they are.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A row finds its day's edges from its neighbours, so grouping needs no pass over the list. */
export function EntryList({ entries, getEntryDogs, ...slots }: EntryListProps) {
  const locale = useLocale();
  const today = useToday();

  function renderEntry({ item: entry, index }: { item: HistoryEntry; index: number }) {
    const isFirstOfDay = entries[index - 1]?.dayNumber !== entry.dayNumber;
    const isLastOfDay = entries[index + 1]?.dayNumber !== entry.dayNumber;
    return (
      <View>
        {isFirstOfDay && (
          <Text role="heading" variant="section" className="pb-2 pt-4">
            {formatDayHeading(entry.dayNumber, today, locale)}
          </Text>
        )}
        <View
          className={cn(
            'border-x border-b border-border bg-card',
            isFirstOfDay && 'rounded-t-2xl border-t',
            isLastOfDay && 'rounded-b-2xl',
          )}
        >
          <EntryRow entry={entry} dogs={getEntryDogs?.(entry) ?? []} />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      {...slots}
    />
  );
}
