import { endOfDay } from 'date-fns/endOfDay';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, use, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useLocale } from '@/lib/hooks/useSettings';
import { useStores } from '@/lib/hooks/useStores';
import { ColorSchemeContext } from '@/lib/hooks/useTheme';
import { cn } from '@/utils/cn';
import { formatDate, formatTime } from '@/utils/formatDate';

import { Field, FIELD_BOX_CLASS_NAME } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: Date | null;
  error?: string;
  trailing?: ReactNode;
  onChange(value: Date): void;
}

/** Opens the native picker. It offers no future day, but any time, as the day may be chosen next. */
export function DateTimeField({
  label,
  mode,
  value,
  error,
  trailing,
  onChange,
}: DateTimeFieldProps) {
  const { DateTimePicker, clock } = useStores().services;
  const locale = useLocale();
  const colorScheme = use(ColorSchemeContext);
  const [openedAt, setOpenedAt] = useState<Date | null>(null);

  function togglePicker() {
    Keyboard.dismiss();
    setOpenedAt(openedAt ? null : new Date(clock.getNowMs()));
  }

  function formatValue(date: Date): string {
    return mode === 'date' ? formatDate(date, 'dayMonthYear', locale) : formatTime(date, locale);
  }

  const text = value ? formatValue(value) : locale.t('common.optional');
  return (
    <Field label={label} error={error}>
      <View className={cn(FIELD_BOX_CLASS_NAME, openedAt ? 'border-primary' : 'border-input')}>
        <Touchable
          aria-label={label}
          aria-valuetext={text}
          aria-expanded={openedAt !== null}
          className="flex-1 flex-row items-center gap-2.5 px-3.5"
          onPress={togglePicker}
        >
          <Icon icon={mode === 'date' ? Calendar : Clock} color="muted-foreground" size={18} />
          <Text className={value ? 'text-foreground' : 'text-muted-foreground'}>{text}</Text>
        </Touchable>
        {trailing}
      </View>
      {openedAt && (
        <DateTimePicker
          mode={mode}
          value={value ?? openedAt}
          maximumDate={mode === 'date' ? openedAt : endOfDay(value ?? openedAt)}
          language={locale.language}
          colorScheme={colorScheme}
          uses24HourClock={locale.uses24HourClock}
          accessibilityLabel={label}
          onChange={onChange}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </Field>
  );
}
