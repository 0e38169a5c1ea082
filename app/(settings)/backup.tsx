import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { FormContent } from '@/components/layout/FormContent';
import { StackScreen } from '@/components/layout/Screen';
import { BackupDelivery } from '@/components/settings/BackupDelivery';
import { BackupProgress } from '@/components/settings/BackupProgress';
import { IntroRow } from '@/components/settings/IntroRow';
import { PassphraseField } from '@/components/settings/PassphraseField';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { newPassphraseSchema } from '@/lib/backup/passphraseForms';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';

const DEFAULT_VALUES = { passphrase: '', confirmation: '' };

function BackupCreation() {
  const { t } = useLocale();
  const { step, failure, createBackup, resetBackup } = useStore(useStores().backupStore);
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(newPassphraseSchema),
  });
  const submit = form.handleSubmit(({ passphrase }) => createBackup(passphrase));

  if (step) {
    return (
      <BackupProgress
        title={t('backup.creating')}
        steps={['validating', 'derivingKey', 'encrypting']}
        currentStep={step}
        onCancel={resetBackup}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <FormContent
        footer={
          <>
            {failure && <ErrorBanner message={t(`backup.failures.${failure}`)} />}
            <Button label={t('backup.create')} onPress={() => submit()} />
          </>
        }
      >
        <IntroRow icon={Lock} message={t('backup.intro')} />
        <PassphraseField<typeof DEFAULT_VALUES>
          name="passphrase"
          label={t('backup.passphrase')}
          hint={t('backup.passphraseHint')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('confirmation')}
        />
        <PassphraseField<typeof DEFAULT_VALUES>
          name="confirmation"
          label={t('backup.confirmation')}
          returnKeyType="done"
        />
        <Banner tone="streak" icon={TriangleAlert} message={t('backup.warning')} />
      </FormContent>
    </FormProvider>
  );
}

export default function BackupScreen() {
  const { t } = useLocale();
  const { file, resetBackup } = useStore(useStores().backupStore);
  useEffect(() => resetBackup, [resetBackup]);
  return (
    <StackScreen title={t('backup.title')}>
      {file ? <BackupDelivery file={file} /> : <BackupCreation />}
    </StackScreen>
  );
}
