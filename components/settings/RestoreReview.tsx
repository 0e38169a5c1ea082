import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { StatsCard } from '@/components/ui/StatsCard';
import type { BackupContent } from '@/lib/backup/payload';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

interface RestoreReviewProps {
  backupTitle: string;
  content: BackupContent;
}

export function RestoreReview({ backupTitle, content }: RestoreReviewProps) {
  const { appStore, noticeStore } = useStores();
  const { t, numberFormat } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const { dogs, sessions, walks } = content.dataset;
  // As in History, a walk with several dogs counts once.
  const walkCount = new Set(walks.map((walk) => walk.walkGroupId ?? walk.id)).size;

  async function restoreBackup() {
    await appStore.getState().restoreData(content);
    noticeStore.getState().showToast({ type: 'success', messageKey: 'restore.restored' });
    router.dismissTo('/dogs');
  }

  return (
    <ScrollContent>
      <EmptyState icon={ArchiveRestore} title={backupTitle} message={t('restore.reviewMessage')}>
        <StatsCard
          stats={[
            { label: t('stats.dogs'), value: numberFormat.format(dogs.length) },
            { label: t('stats.sessions'), value: numberFormat.format(sessions.length) },
            { label: t('stats.walks'), value: numberFormat.format(walkCount) },
          ]}
        />
        <Button
          label={t('restore.restore')}
          className="mt-2"
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('restore.confirmTitle')}
          message={t('restore.confirmMessage')}
          confirmLabel={t('restore.confirm')}
          failureMessage={t('restore.writeFailed')}
          onConfirm={restoreBackup}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollContent>
  );
}
