import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { min } from 'date-fns/min';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';
import { fontFamilies } from '@/lib/theme/fonts';
import { palettes } from '@/lib/theme/palette';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** The input reports every keystroke, so a year that is half typed arrives as 0002 or 0020. */
const MIN_YEAR = 1900;

/** Inline, like the iOS picker. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, maximumDate, colorScheme } = props;
  const palette = palettes[colorScheme];

  function handleChange(text: string) {
    // The native date pickers keep the time of day.
    const dateText = mode === 'date' ? text : format(value, INPUT_FORMATS.date);
    const timeText = mode === 'time' ? text : format(value, INPUT_FORMATS.time);
    const date = parse(`${dateText} ${timeText}`, 'yyyy-MM-dd HH:mm', value);
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) props.onChange(min([date, maximumDate]));
  }

  return (
    <input
      type={mode}
      lang={props.language}
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      max={mode === 'date' ? format(maximumDate, INPUT_FORMATS.date) : undefined}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        colorScheme,
        height: 48,
        padding: '0 14px',
        borderRadius: 14,
        background: palette.muted,
        color: palette.foreground,
        font: `16px ${fontFamilies.medium}`,
      }}
    />
  );
}
