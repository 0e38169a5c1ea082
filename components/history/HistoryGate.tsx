import type { ReactNode } from 'react';

import { ProblemState } from '@/components/layout/ProblemScreens';
import { LoadingState } from '@/components/ui/LoadingState';
import { useHistoryStatus } from '@/lib/hooks/useHistory';
import { useStores } from '@/lib/hooks/useStores';

/** Shows `children` once the history has loaded, so that a failed read never looks like no data. */
export function HistoryGate({ children }: { children?: ReactNode }) {
  const { historyStore } = useStores();
  const status = useHistoryStatus();
  if (status === 'loading') return <LoadingState />;
  if (status === 'error') {
    return <ProblemState problem="readFailed" onRetry={historyStore.getState().loadHistory} />;
  }
  return children;
}
