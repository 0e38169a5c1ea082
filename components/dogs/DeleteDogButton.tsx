import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog, NoticeDialog } from '@/components/ui/Dialog';
import type { Dog } from '@/lib/db/schema';
import { filterByDog } from '@/lib/history/entries';
import { getTotals, type Totals } from '@/lib/history/totals';
import { useFailureToast } from '@/lib/hooks/useFailureToast';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { getWalkDogIds } from '@/lib/walk/activeWalk';

export function DeleteDogButton({ dog, onDeleted }: { dog: Dog; onDeleted(): void }) {
  const { dogActions, historyStore, walkStore } = useStores();
  const { t } = useLocale();
  const reportFailure = useFailureToast('errors.deleteFailed');
  const isWalking = useStore(walkStore, (state) => getWalkDogIds(state.walk).includes(dog.id));
  /** Not null while a dialog is open. */
  const [totals, setTotals] = useState<Totals | null>(null);

  async function openDialog() {
    setTotals(getTotals(filterByDog(await historyStore.getState().getAllEntries(), dog.id)));
  }

  return (
    <>
      <Button
        variant="destructiveLink"
        icon={Trash}
        label={t('dogEditor.delete')}
        onPress={() => reportFailure(openDialog())}
      />
      {totals && isWalking && (
        <NoticeDialog
          title={t('dogEditor.walkingTitle', { name: dog.name })}
          message={t('dogEditor.walkingMessage')}
          onClose={() => setTotals(null)}
        />
      )}
      {totals && !isWalking && (
        <ConfirmDialog
          isDestructive
          title={t('dogEditor.deleteTitle', { name: dog.name })}
          message={t('dogEditor.deleteMessage', {
            sessions: t('counts.sessions', { count: totals.sessionCount }),
            walks: t('counts.walks', { count: totals.walkCount }),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={() => dogActions.deleteDog(dog).then(onDeleted)}
          onClose={() => setTotals(null)}
        />
      )}
    </>
  );
}
