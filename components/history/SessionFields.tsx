import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DogChip } from '@/components/dogs/DogChoices';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { getSkillNameKey } from '@/lib/dogs/names';
import type { SessionEdit } from '@/lib/history/entryForms';
import { useDogs } from '@/lib/hooks/useDogs';
import { useSkillProgress } from '@/lib/hooks/useHistory';
import { useLocale } from '@/lib/hooks/useSettings';

import { RatingInput } from './Rating';

export function SessionDogField() {
  const { t } = useLocale();
  const dogs = useDogs();
  const { field } = useController<SessionEdit, 'dogId'>({ name: 'dogId' });
  if (dogs.length < 2) return null;
  return (
    <Field label={t('entry.dog')} className="gap-0.5">
      <ChipRow>
        {dogs.map((dog) => (
          <DogChip
            key={dog.id}
            dog={dog}
            isSelected={dog.id === field.value}
            onPress={() => field.onChange(dog.id)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** Free text, with the chosen dog's skills as shortcuts. */
export function SkillField() {
  const { t } = useLocale();
  const { control, setValue } = useFormContext<SessionEdit>();
  const [dogId, skillName] = useWatch({ control, name: ['dogId', 'skillName'] });
  const skills = useSkillProgress(dogId).map((progress) => progress.skill);
  return (
    <View className="gap-1">
      <FormTextField<SessionEdit>
        name="skillName"
        label={t('skills.label')}
        placeholder={t('common.optional')}
        returnKeyType="done"
      />
      <ChipRow>
        {skills.map(({ id, name }) => {
          const isSelected = getSkillNameKey(name) === getSkillNameKey(skillName);
          return (
            <Chip
              key={id}
              label={name}
              isSelected={isSelected}
              onPress={() => setValue('skillName', isSelected ? '' : name, { shouldDirty: true })}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

export function RatingField() {
  const { field } = useController<SessionEdit, 'rating'>({ name: 'rating' });
  return (
    <RatingInput
      rating={field.value ?? undefined}
      onChange={(rating) => field.onChange(rating ?? null)}
    />
  );
}
