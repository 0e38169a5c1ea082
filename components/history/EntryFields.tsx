import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import type { WalkFormInput } from '@/lib/history/entryForms';
import { useLocale } from '@/lib/hooks/useSettings';
import { translateFieldError } from '@/lib/i18n/formErrors';

import { NoteInput } from './NoteInput';

/** The fields that the session and walk forms name and shape alike. */
type SharedInput = Pick<WalkFormInput, 'startedAt' | 'durationSec' | 'note'>;

const DURATION_PARTS = [
  { part: 'minutes', unitSymbol: 'min' },
  { part: 'seconds', unitSymbol: 's' },
] as const;

export function StartFields() {
  const { t } = useLocale();
  const { field } = useController<SharedInput, 'startedAt'>({
    name: 'startedAt',
    // An end in the future is reported at the duration.
    rules: { deps: 'durationSec' },
  });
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
    <Field label={t('entry.duration')} error={error}>
      <View className="flex-row gap-3">
        {DURATION_PARTS.map(({ part, unitSymbol }) => (
          <View key={part} className="flex-1">
            <Input
              ref={part === 'minutes' ? field.ref : undefined}
              aria-label={t(`entry.${part}`)}
              inputMode="decimal"
              selectTextOnFocus
              hasError={error !== undefined}
              trailing={
                <Text aria-hidden className="pr-3.5 text-muted-foreground">
                  {unitSymbol}
                </Text>
              }
              value={field.value[part]}
              onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
            />
          </View>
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
