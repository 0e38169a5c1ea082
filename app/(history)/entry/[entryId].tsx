import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import { HistoryGate } from '@/components/history/HistoryGate';
import { SessionDetail } from '@/components/history/SessionDetail';
import { WalkDetail } from '@/components/history/WalkDetail';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { StackScreen } from '@/components/layout/Screen';
import { useHistoryStatus } from '@/lib/hooks/useHistory';
import { useLastDefined } from '@/lib/hooks/useLastDefined';
import { useStores } from '@/lib/hooks/useStores';

export default function EntryScreen() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const status = useHistoryStatus();
  const entry = useLastDefined(
    useStore(useStores().historyStore, ({ entries }) => entries.find(({ id }) => id === entryId)),
  );
  if (entry?.type === 'session') return <SessionDetail entry={entry} />;
  if (entry?.type === 'walk') return <WalkDetail entry={entry} />;
  if (status === 'ready') return <NotFoundScreen />;
  return (
    <StackScreen>
      <HistoryGate />
    </StackScreen>
  );
}
