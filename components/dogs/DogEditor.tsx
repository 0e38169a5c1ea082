import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';

import { FormContent } from '@/components/layout/FormContent';
import { StackScreen } from '@/components/layout/Screen';
import { UnsavedChangesDialog } from '@/components/layout/UnsavedChangesDialog';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { SaveButton } from '@/components/ui/SaveButton';
import type { Dog } from '@/lib/db/schema';
import { createDogFormSchema, type DogFormValues } from '@/lib/dogs/dogForms';
import { useAsyncAction } from '@/lib/hooks/useAsyncAction';
import { useDogs } from '@/lib/hooks/useDogs';
import { useLeaveGuard } from '@/lib/hooks/useLeaveGuard';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { translateFieldError } from '@/lib/i18n/formErrors';
import { getUnusedColourTagName } from '@/lib/theme/colourTags';

import { ColourTagField } from './ColourTagField';
import { DeleteDogButton } from './DeleteDogButton';
import { DogSoundRow } from './DogSoundRow';
import { PhotoField } from './PhotoField';

function getDefaultValues(dog: Dog | undefined, dogs: Dog[]): DogFormValues {
  return {
    name: dog?.name ?? '',
    breed: dog?.breed ?? '',
    birthDate: dog?.birthDate ? parseISO(dog.birthDate) : null,
    colour: dog?.colour ?? getUnusedColourTagName(dogs.map(({ colour }) => colour)),
    photo: dog?.photoUri ? { fileName: dog.photoUri } : null,
  };
}

function BirthDateField() {
  const { t } = useLocale();
  const { field, fieldState } = useController<DogFormValues, 'birthDate'>({ name: 'birthDate' });
  return (
    <DateTimeField
      label={t('dogEditor.birthDate')}
      mode="date"
      value={field.value}
      error={translateFieldError(fieldState.error, t)}
      onChange={field.onChange}
      trailing={
        field.value && (
          <IconButton
            icon={X}
            label={t('dogEditor.clearBirthDate')}
            color="muted-foreground"
            iconSize={18}
            onPress={() => field.onChange(null)}
          />
        )
      }
    />
  );
}

/** Edits `dog`, or creates a dog when there is none. */
export function DogEditor({ dog }: { dog?: Dog }) {
  const { dogStore, services } = useStores();
  const { t } = useLocale();
  const dogs = useDogs();
  const [dogId] = useState(() => dog?.id ?? services.random.createUuid());
  const [defaultValues] = useState(() => getDefaultValues(dog, dogs));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createDogFormSchema(() => services.clock.getNowMs())),
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const returnToDogs = () => guard.leaveWithoutAsking(() => router.dismissTo('/dogs'));
  const saving = useAsyncAction(
    form.handleSubmit(async (values) => {
      await dogStore.getState().saveDog(dogId, values);
      returnToDogs();
    }),
  );

  return (
    <StackScreen title={t(dog ? 'dogEditor.editTitle' : 'dogEditor.newTitle')}>
      <FormProvider {...form}>
        <FormContent footer={<SaveButton label={t('common.save')} action={saving} />}>
          <PhotoField />
          <FormTextField<DogFormValues>
            name="name"
            label={t('dogEditor.name')}
            placeholder={t('dogEditor.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('breed')}
          />
          <FormTextField<DogFormValues>
            name="breed"
            label={t('dogEditor.breed')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <BirthDateField />
          <ColourTagField />
          {dog && <DogSoundRow dog={dog} />}
          {dog && <DeleteDogButton dog={dog} onDeleted={returnToDogs} />}
        </FormContent>
      </FormProvider>
      <UnsavedChangesDialog guard={guard} />
    </StackScreen>
  );
}
