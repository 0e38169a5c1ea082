import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { advanceTime, type TestApp } from './renderApp';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const selectOption = (name: Name) => pressControl('radio', name);
export const toggleCheckbox = (name: Name) => pressControl('checkbox', name);
export const openTab = (name: Name) => pressControl(TAB_ROLE, name);

export async function typeText(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function getPad() {
  return screen.getByRole('button', { name: 'Clicker pad' });
}

export async function tapPad(tapCount = 1, intervalMs = 120): Promise<void> {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await fireEvent(getPad(), 'responderStart');
    await fireEvent(getPad(), 'responderEnd');
    await advanceTime(intervalMs);
  }
}

export async function longPressButton(name: Name): Promise<void> {
  await fireEvent(screen.getByRole('button', { name }), 'longPress');
  await advanceTime();
}

/** Opens the date or time field `label`, picks `value`, and closes the picker. */
export async function pickDateTime(label: string, value: Date): Promise<void> {
  await pressButton(label);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', value);
  await fireEvent(screen.getByTestId('date-time-picker'), 'close');
  await advanceTime();
}

/** The navigation that Android's Back button and the iOS swipe request. */
export async function navigateBack(): Promise<void> {
  await act(() => router.back());
  await advanceTime();
}

/** No timer fires while the app is in the background, as on a phone that suspends it. */
export async function returnFromBackground({ system }: TestApp, durationMs: number): Promise<void> {
  await act(() => system.setForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(() => system.setForeground(true));
  await advanceTime();
}
