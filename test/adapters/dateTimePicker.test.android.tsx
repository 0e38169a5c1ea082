import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DateTimePicker } from '@/lib/services/expo/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const VALUE = new Date('2026-03-10T08:00:00Z');
const MAXIMUM_DATE = new Date('2026-03-10T12:00:00Z');

function createProps() {
  return {
    mode: 'time',
    value: VALUE,
    maximumDate: MAXIMUM_DATE,
    uses24HourClock: true,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

async function openPicker() {
  const props = createProps();
  const view = await render(<DateTimePicker {...props} />);
  return { props, view, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('opens the dialog on mount', async () => {
  const { dialog } = await openPicker();

  expect(dialog).toMatchObject({
    mode: 'time',
    value: VALUE,
    maximumDate: MAXIMUM_DATE,
    is24Hour: true,
  });
});

test('reports the confirmed value and closes', async () => {
  const { props, dialog } = await openPicker();
  const selectedValue = new Date('2026-03-10T09:30:00Z');

  dialog.onValueChange({}, selectedValue);

  expect(props.onChange).toHaveBeenCalledWith(selectedValue);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('clamps a confirmed time to maximumDate', async () => {
  const { props, dialog } = await openPicker();

  dialog.onValueChange({}, new Date('2026-03-10T18:00:00Z'));

  expect(props.onChange).toHaveBeenCalledWith(MAXIMUM_DATE);
});

test.each(['onDismiss', 'onError'])('closes without a change after %s', async (callbackName) => {
  const { props, dialog } = await openPicker();

  dialog[callbackName]();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog on a re-render', async () => {
  const { view } = await openPicker();

  await view.rerender(<DateTimePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('calls the callbacks of the latest render', async () => {
  const { view, dialog } = await openPicker();
  const latestProps = createProps();
  await view.rerender(<DateTimePicker {...latestProps} />);

  dialog.onValueChange({}, VALUE);

  expect(latestProps.onChange).toHaveBeenCalledWith(VALUE);
});

test('dismisses the dialog on unmount', async () => {
  const { view } = await openPicker();

  await view.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
