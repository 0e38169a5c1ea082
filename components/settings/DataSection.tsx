import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { ConfirmDialog, NoticeDialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { getDayNumber } from '@/lib/history/days';
import { useIsBackupDue, useToday } from '@/lib/hooks/useHistory';
import { useLocale, useSettings } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { formatRelativeDay } from '@/utils/formatDate';

export function DataSection() {
  const { appStore, walkStore } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const isBackupDue = useIsBackupDue();
  const isWalking = useStore(walkStore, (state) => state.walk !== null);
  const [dialog, setDialog] = useState<'deleteAll' | 'walkInProgress' | null>(null);
  const lastBackupDate =
    lastBackupAt && formatRelativeDay(getDayNumber(Date.parse(lastBackupAt)), today, locale);

  async function deleteAllData() {
    await appStore.getState().deleteAllData();
    router.navigate('/');
  }

  return (
    <Section title={t('settings.data')}>
      {isBackupDue && <Banner tone="streak" message={t('settings.backupDue')} />}
      <ListCard>
        <ListRow
          leading={<IconTile icon={Lock} tone="streak" />}
          title={t('backup.title')}
          subtitle={
            lastBackupDate
              ? t('settings.lastBackup', { date: lastBackupDate })
              : t('settings.noBackup')
          }
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          leading={<IconTile icon={ArchiveRestore} tone="streak" />}
          title={t('restore.title')}
          onPress={() => (isWalking ? setDialog('walkInProgress') : router.navigate('/restore'))}
        />
        <ListRow
          isDestructive
          leading={<IconTile icon={Trash} tone="destructive" />}
          title={t('settings.deleteAll')}
          onPress={() => setDialog(isWalking ? 'walkInProgress' : 'deleteAll')}
        />
      </ListCard>
      {dialog === 'walkInProgress' && (
        <NoticeDialog
          title={t('settings.walkInProgressTitle')}
          message={t('settings.walkInProgressMessage')}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'deleteAll' && (
        <ConfirmDialog
          isDestructive
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onConfirm={deleteAllData}
          onClose={() => setDialog(null)}
        />
      )}
    </Section>
  );
}
