import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';

import { FormContent } from '@/components/layout/FormContent';
import { StackScreen } from '@/components/layout/Screen';
import { UnsavedChangesDialog } from '@/components/layout/UnsavedChangesDialog';
import { DeleteButton, type DeleteButtonProps } from '@/components/ui/DeleteButton';
import { SaveButton } from '@/components/ui/SaveButton';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';

interface EntryFormProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel: string;
  saveVariant?: 'primary' | 'walk';
  onSave(values: Output): Promise<void>;
  deletion?: DeleteButtonProps;
  children: ReactNode;
}

/** The screen around a session's or a walk's fields. It closes after a save or a delete. */
export function EntryForm<Input extends FieldValues, Output>(props: EntryFormProps<Input, Output>) {
  const { title, form, saveLabel, saveVariant, onSave, deletion, children } = props;
  const guard = useLeaveGuard(form.formState.isDirty);
  const closeScreen = () => guard.leaveWithoutAsking(() => router.back());
  const saving = useAsyncAction(form.handleSubmit((values) => onSave(values).then(closeScreen)));

  return (
    <StackScreen title={title}>
      <FormProvider {...form}>
        <FormContent
          footer={<SaveButton label={saveLabel} variant={saveVariant} action={saving} />}
        >
          {children}
          {deletion && (
            <DeleteButton {...deletion} onDelete={() => deletion.onDelete().then(closeScreen)} />
          )}
        </FormContent>
      </FormProvider>
      <UnsavedChangesDialog guard={guard} />
    </StackScreen>
  );
}
