import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent, StackScreen } from '@/components/layout/Screen';
import { RestoreReview } from '@/components/settings/RestoreReview';
import { RestoreUnlock } from '@/components/settings/RestoreUnlock';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { formatDate, formatTime } from '@/utils/formatDate';

function RestoreFilePicker() {
  const { t } = useLocale();
  const { failure, pickBackup } = useStore(useStores().restoreStore);
  const picking = useAsyncAction(pickBackup);
  return (
    <ScrollContent>
      <EmptyState
        icon={ArchiveRestore}
        title={t('restore.pickTitle')}
        message={t('restore.pickMessage')}
      >
        {failure && <ErrorBanner message={t(`restore.failures.${failure}`)} />}
        <Button
          label={t('restore.pick')}
          isPending={picking.isPending}
          onPress={() => picking.run()}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function RestoreStep() {
  const locale = useLocale();
  const { archive, content } = useStore(useStores().restoreStore);
  if (!archive) return <RestoreFilePicker />;

  const createdAtMs = Date.parse(archive.meta.createdAt);
  const backupTitle = locale.t('restore.backupDate', {
    date: `${formatDate(createdAtMs, 'dayMonthYear', locale)}, ${formatTime(createdAtMs, locale)}`,
  });
  if (!content) return <RestoreUnlock backupTitle={backupTitle} />;
  return <RestoreReview backupTitle={backupTitle} content={content} />;
}

export default function RestoreScreen() {
  const { restoreStore } = useStores();
  const { t } = useLocale();
  useEffect(() => restoreStore.getState().resetRestore, [restoreStore]);
  return (
    <StackScreen title={t('restore.title')}>
      <RestoreStep />
    </StackScreen>
  );
}
