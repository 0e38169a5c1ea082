import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Input } from '@/components/ui/Input';
import type { WalkFormInput } from '@/lib/history/entryForms';
import { useLocale } from '@/lib/hooks/useSettings';
import { translateFieldError } from '@/lib/i18n/formErrors';

import { NoteInput } from './NoteInput';

/** The fields that the session and walk forms name and shape alike. */
type SharedInput = Pick<WalkFormInput, 'startedAt' | 'durationSec' | 'note'>;

export function StartFields() {
  const { t } = useLocale();
  const { field } = useController<SharedInput, 'startedAt'>({ name: 'startedAt' });
  return (
    <>
      <DateTimeField
        label={t('entry.date')}
        mode="date"
        value={field.value}
        onChange={field.onChange}
      />
      <DateTimeField
        label={t('entry.startTime')}
        mode="time"
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function DurationField() {
  const { t } = useLocale();
  const { field, fieldState } = useController<SharedInput, 'durationSec'>({ name: 'durationSec' });
  const error = translateFieldError(fieldState.error, t);
  return (
    <Field error={error}>
      <View className="flex-row gap-3">
        {(['minutes', 'seconds'] as const).map((part) => (
          <Field key={part} label={t(`entry.${part}`)} className="flex-1">
            <Input
              ref={part === 'minutes' ? field.ref : undefined}
              aria-label={t(`entry.${part}`)}
              inputMode="decimal"
              selectTextOnFocus
              hasError={error !== undefined}
              value={field.value[part]}
              onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
            />
          </Field>
        ))}
      </View>
    </Field>
  );
}

export function DistanceField() {
  const { t, units } = useLocale();
  return (
    <FormTextField<WalkFormInput>
      name="distance"
      label={t('entry.distance', { unit: units })}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}

export function NoteField() {
  const { t } = useLocale();
  const { field, fieldState } = useController<SharedInput, 'note'>({ name: 'note' });
  return (
    <Field label={t('note.label')}>
      <NoteInput
        note={field.value}
        error={translateFieldError(fieldState.error, t)}
        onChange={field.onChange}
      />
    </Field>
  );
}
