import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/Screen';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import type { BackupFile } from '@/lib/stores/backupStore';

/** The finished file, with the two ways to take it off the phone. */
export function BackupDelivery({ file }: { file: BackupFile }) {
  const { t } = useLocale();
  const { delivery, saveBackup, shareBackup } = useStore(useStores().backupStore);
  const delivering = useAsyncAction((deliver: () => Promise<void>) => deliver());
  const guard = useLeaveGuard(delivery === null);
  const stage = delivery ?? 'ready';

  return (
    <ScrollContent>
      {file.omitsQuarantinedData && <Banner tone="streak" message={t('backup.omitsQuarantined')} />}
      <EmptyState
        icon={delivery ? CircleCheck : Lock}
        tone={delivery === 'saved' ? 'walk' : 'primary'}
        title={t(`backup.${stage}Title`)}
        message={t(`backup.${stage}Message`)}
      >
        <Text variant="secondary" className="pb-2 text-center">
          {file.name}
        </Text>
        {delivering.hasFailed && <ErrorBanner message={t('backup.deliveryFailed')} />}
        {delivery && <Button label={t('common.done')} onPress={() => router.back()} />}
        <Button
          variant={delivery ? 'outline' : 'primary'}
          icon={FolderDown}
          label={t('backup.save')}
          onPress={() => delivering.run(saveBackup)}
        />
        <Button
          variant="outline"
          icon={Share2}
          label={t('backup.share')}
          onPress={() => delivering.run(shareBackup)}
        />
      </EmptyState>
      {guard.isAsking && (
        <ConfirmDialog
          isDestructive
          title={t('backup.leaveTitle')}
          message={t('backup.leaveMessage')}
          confirmLabel={t('backup.leave')}
          onConfirm={guard.confirmLeave}
          onClose={guard.cancelLeave}
        />
      )}
    </ScrollContent>
  );
}
