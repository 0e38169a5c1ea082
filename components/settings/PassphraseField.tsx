import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/lib/hooks/useSettings';

export function PassphraseField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField<Values>
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'backup.hidePassphrase' : 'backup.showPassphrase')}
          color="muted-foreground"
          iconSize={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
