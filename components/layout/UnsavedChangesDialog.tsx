import { ConfirmDialog } from '@/components/ui/Dialog';
import type { LeaveGuard } from '@/lib/hooks/useLeaveGuard';
import { useLocale } from '@/lib/hooks/useSettings';

export function UnsavedChangesDialog({ guard }: { guard: LeaveGuard }) {
  const { t } = useLocale();
  if (!guard.isAsking) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('unsaved.keepEditing')}
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
}
