import { ConfirmDialog } from '@/components/ui/Dialog';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

export function DiscardWalkDialog({ onClose }: { onClose(): void }) {
  const { walkStore } = useStores();
  const { t } = useLocale();
  return (
    <ConfirmDialog
      isDestructive
      title={t('walk.discardTitle')}
      message={t('walk.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={walkStore.getState().discardWalk}
      onClose={onClose}
    />
  );
}
