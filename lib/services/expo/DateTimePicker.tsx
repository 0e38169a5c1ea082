import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { min } from 'date-fns/min';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerComponent, DateTimePickerProps } from '../dateTimePicker';

/** The library's own component reopens the dialog whenever a callback's identity changes. */
function AndroidDialogPicker(props: DateTimePickerProps) {
  const { mode, value, maximumDate, uses24HourClock, onChange, onClose } = props;

  const closeDialog = useEffectEvent(() => onClose());
  const confirmValue = useEffectEvent((selectedValue: Date) => {
    // The time dialog ignores `maximumDate`, and the date dialog extends it to the end of its day.
    onChange(min([selectedValue, maximumDate]));
    onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosInlinePicker(props: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      accessibilityLabel={props.accessibilityLabel}
      display="spinner"
      mode={props.mode}
      value={props.value}
      maximumDate={props.maximumDate}
      // The locale also selects the hour cycle, so the time wheels keep the device's locale.
      locale={props.mode === 'date' ? props.language : undefined}
      themeVariant={props.colorScheme}
      onValueChange={(_event, selectedValue) => props.onChange(selectedValue)}
    />
  );
}

export const DateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidDialogPicker : IosInlinePicker;
