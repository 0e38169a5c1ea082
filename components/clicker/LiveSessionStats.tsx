import Undo2 from 'lucide-react-native/icons/undo-2';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { getElapsedSec } from '@/lib/clicker/session';
import { useClockValue } from '@/lib/hooks/useClockValue';
import { useKeepAwake } from '@/lib/hooks/useKeepAwake';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

import { SessionStats } from './SessionStats';

/** The only part of the Clicker that re-renders on a tap. */
export function LiveSessionStats() {
  const { clickerStore } = useStores();
  const { t } = useLocale();
  const draft = useStore(clickerStore, (state) => state.draft);
  const endedAtMs = useStore(clickerStore, (state) => state.summary?.endedAtMs);
  const isRunning = draft !== null && endedAtMs === undefined;
  const durationSec = useClockValue(
    (nowMs) => (draft ? getElapsedSec(draft.startedAt, endedAtMs ?? nowMs) : 0),
    isRunning,
  );
  useKeepAwake(isRunning);

  return (
    <SessionStats
      clickCount={draft?.clickCount ?? 0}
      durationSec={durationSec}
      trailing={
        <IconButton
          icon={Undo2}
          label={t('clicker.undo')}
          iconSize={20}
          disabled={!draft}
          className="border-l border-border"
          onPress={clickerStore.getState().undoClick}
        />
      }
    />
  );
}
