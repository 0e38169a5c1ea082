import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '@/lib/services/expo/DateTimePicker';

const VALUE = new Date('2025-06-01T08:00:00Z');
const MAXIMUM_DATE = new Date('2026-03-10T12:00:00Z');

async function renderPicker(mode) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  await render(
    <DateTimePicker
      mode={mode}
      value={VALUE}
      maximumDate={MAXIMUM_DATE}
      language="de"
      colorScheme="dark"
      uses24HourClock
      accessibilityLabel="Geburtsdatum"
      {...callbacks}
    />,
  );
  return { ...callbacks, nativeView: screen.getByLabelText('Geburtsdatum') };
}

test('shows date wheels in the language and theme of the app', async () => {
  const { nativeView } = await renderPicker('date');

  expect(nativeView.props).toMatchObject({
    displayIOS: 'spinner',
    date: VALUE.getTime(),
    maximumDate: MAXIMUM_DATE.getTime(),
    locale: 'de',
    themeVariant: 'dark',
  });
});

test('leaves the hour cycle of the time wheels to the device', async () => {
  const { nativeView } = await renderPicker('time');

  expect(nativeView.props.locale).toBeUndefined();
});

test('reports a change and stays open', async () => {
  const { nativeView, onChange, onClose } = await renderPicker('date');
  const selectedValue = new Date('2025-07-04T08:00:00Z');

  await fireEvent(nativeView, 'change', { nativeEvent: { timestamp: selectedValue.getTime() } });

  expect(onChange).toHaveBeenCalledWith(selectedValue);
  expect(onClose).not.toHaveBeenCalled();
});
