import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { DogChip } from '@/components/dogs/DogChoices';
import {
  DistanceField,
  DurationField,
  NoteField,
  StartFields,
} from '@/components/history/EntryFields';
import { EntryForm } from '@/components/history/EntryForm';
import { NotFoundScreen } from '@/components/layout/ProblemScreens';
import { ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { getDayNumber } from '@/lib/history/days';
import {
  createWalkFormSchema,
  type WalkFormInput,
  type WalkFormValues,
} from '@/lib/history/entryForms';
import { useDogs } from '@/lib/hooks/useDogs';
import { usePastEntryDefaults } from '@/lib/hooks/usePastEntryDefaults';
import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { translateFieldError } from '@/lib/i18n/formErrors';
import { toggleItem } from '@/utils/collections';

function WalkDogsField() {
  const { t } = useLocale();
  const dogs = useDogs();
  const { field, fieldState } = useController<WalkFormInput, 'dogIds'>({ name: 'dogIds' });
  if (dogs.length < 2) return null;
  return (
    <Field
      label={t('entry.dogs')}
      error={translateFieldError(fieldState.error, t)}
      className="gap-0.5"
    >
      <ChipRow>
        {dogs.map((dog) => (
          <DogChip
            key={dog.id}
            role="checkbox"
            dog={dog}
            isSelected={field.value.includes(dog.id)}
            onPress={() => field.onChange(toggleItem(field.value, dog.id))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export default function PastWalkScreen() {
  const { entryActions, historyFilterStore, services } = useStores();
  const { t } = useLocale();
  const { dogId, fields } = usePastEntryDefaults();
  const form = useForm({
    resolver: zodResolver(createWalkFormSchema(() => services.clock.getNowMs())),
    defaultValues: { ...fields, dogIds: dogId ? [dogId] : [], distance: '' },
  });
  if (!dogId) return <NotFoundScreen />;

  async function saveEntry(values: WalkFormValues) {
    await entryActions.addPastWalk(values);
    const dayNumber = getDayNumber(values.startedAt.getTime());
    historyFilterStore.getState().revealEntry({ type: 'walk', dogIds: values.dogIds, dayNumber });
  }

  return (
    <EntryForm
      title={t('history.addWalk')}
      form={form}
      saveLabel={t('walk.summary.save')}
      saveVariant="walk"
      onSave={saveEntry}
    >
      <WalkDogsField />
      <StartFields />
      <DurationField />
      <DistanceField />
      <NoteField />
    </EntryForm>
  );
}
