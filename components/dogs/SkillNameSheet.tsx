import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { UnsavedChangesDialog } from '@/components/layout/UnsavedChangesDialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';

import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLocale } from '@/lib/hooks/useSettings';
import type { SkillNameForm } from '@/lib/hooks/useSkillNameForm';

interface SkillNameSheetProps {
  title: string;
  nameForm: SkillNameForm;
  onSubmit(name: string): Promise<void>;
  /** Dialogs, which must be inside the sheet to be drawn above it. */
  children?: ReactNode;
}

export function SkillNameSheet({ title, nameForm, onSubmit, children }: SkillNameSheetProps) {
  const { t } = useLocale();
  const { form, isDirty, guard } = nameForm;
  const saving = useAsyncAction(form.handleSubmit(({ name }) => onSubmit(name)));
  return (
    <Sheet
      title={title}
      asksBeforeClosing={isDirty}
      footer={<SaveButton label={t('common.save')} action={saving} />}
    >
      <FormProvider {...form}>
        <FormTextField<{ name: string }>
          name="name"
          label={t('skills.name')}
          placeholder={t('skills.namePlaceholder')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => saving.run()}
        />
      </FormProvider>
      {children}
      <UnsavedChangesDialog guard={guard} />
    </Sheet>
  );
}
