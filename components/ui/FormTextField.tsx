import { type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { useLocale } from '@/lib/hooks/useSettings';
import { translateFieldError } from '@/lib/i18n/formErrors';

import { Field } from './Field';
import { Input, type InputProps } from './Input';

export interface FormTextFieldProps<Values extends FieldValues> extends InputProps {
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** A text field of the enclosing `FormProvider`. */
export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { name, label, hint, className, ...inputProps } = props;
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Values>({ name });
  const error = translateFieldError(fieldState.error, t);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Input
        ref={ref}
        aria-label={label}
        hasError={error !== undefined}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
