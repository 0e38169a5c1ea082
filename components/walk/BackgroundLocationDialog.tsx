import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

/** Explains why, before the system asks for background location. */
export function BackgroundLocationDialog() {
  const { t } = useLocale();
  const answer = useStore(useStores().locationAccessStore, (state) => state.answerExplanation);
  if (!answer) return null;
  return (
    <ConfirmDialog
      title={t('walk.background.title')}
      message={t('walk.background.message')}
      confirmLabel={t('walk.background.accept')}
      cancelLabel={t('walk.background.decline')}
      onConfirm={() => answer(true)}
      onClose={() => answer(false)}
    />
  );
}
