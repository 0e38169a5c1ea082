import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet } from '@/components/ui/Sheet';
import { skillFormSchema } from '@/lib/dogs/dogForms';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLocale } from '@/lib/hooks/useSettings';

interface SkillNameSheetProps {
  title: string;
  initialName: string;
  onSubmit(name: string): Promise<void>;
  /** Dialogs, which must be inside the sheet to be drawn above it. */
  children?: ReactNode;
}

export function SkillNameSheet({ title, initialName, onSubmit, children }: SkillNameSheetProps) {
  const { t } = useLocale();
  const form = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(skillFormSchema),
  });
  const saving = useAsyncAction(form.handleSubmit(({ name }) => onSubmit(name)));
  return (
    <Sheet title={title} footer={<SaveButton label={t('common.save')} action={saving} />}>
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
    </Sheet>
  );
}
