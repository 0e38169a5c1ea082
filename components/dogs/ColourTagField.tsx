import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DogFormValues } from '@/lib/dogs/dogForms';
import { useLocale } from '@/lib/hooks/useSettings';
import { COLOUR_TAG_NAMES, colourTags } from '@/lib/theme/colourTags';
import { cn } from '@/utils/cn';

export function ColourTagField() {
  const { t } = useLocale();
  const { field } = useController<DogFormValues, 'colour'>({ name: 'colour' });
  return (
    <Field label={t('dogEditor.colour')}>
      <View
        role="radiogroup"
        aria-label={t('dogEditor.colour')}
        className="flex-row justify-between"
      >
        {COLOUR_TAG_NAMES.map((name) => {
          const isSelected = name === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`dogEditor.colours.${name}`)}
              aria-checked={isSelected}
              className={cn(
                'items-center justify-center rounded-full border-2',
                isSelected ? 'border-foreground' : 'border-transparent',
              )}
              onPress={() => field.onChange(name)}
            >
              <View
                className="size-[38px] items-center justify-center rounded-full"
                style={{ backgroundColor: colourTags[name].tag }}
              >
                {isSelected && <Icon icon={Check} color="on-fill" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
