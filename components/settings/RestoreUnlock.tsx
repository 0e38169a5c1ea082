import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { FormProvider, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { FormContent } from '@/components/layout/FormContent';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { existingPassphraseSchema } from '@/lib/backup/passphraseForms';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

import { BackupProgress } from './BackupProgress';
import { IntroRow } from './IntroRow';
import { PassphraseField } from './PassphraseField';

export function RestoreUnlock({ backupTitle }: { backupTitle: string }) {
  const { t } = useLocale();
  const { step, failure, unlockBackup, cancelUnlock, pickBackup } = useStore(
    useStores().restoreStore,
  );
  const form = useForm({
    defaultValues: { passphrase: '' },
    resolver: zodResolver(existingPassphraseSchema),
  });
  const submit = form.handleSubmit(({ passphrase }) => unlockBackup(passphrase));

  if (step) {
    return (
      <BackupProgress
        title={t('restore.unlocking')}
        steps={['derivingKey', 'decrypting', 'validating']}
        currentStep={step}
        onCancel={cancelUnlock}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <FormContent footer={<Button label={t('restore.unlock')} onPress={() => submit()} />}>
        <IntroRow icon={Lock} title={backupTitle} message={t('restore.unlockMessage')} />
        <PassphraseField<{ passphrase: string }>
          name="passphrase"
          label={t('backup.passphrase')}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        {failure && <ErrorBanner message={t(`restore.failures.${failure}`)} />}
        <Button variant="link" label={t('restore.pickAnother')} onPress={pickBackup} />
      </FormContent>
    </FormProvider>
  );
}
