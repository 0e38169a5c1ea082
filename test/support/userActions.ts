import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

type Name = string | RegExp;

export async function pressControl(role: string, name: Name): Promise<void> {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const selectOption = (name: Name) => pressControl('radio', name);
export const toggleCheckbox = (name: Name) => pressControl('checkbox', name);
export const openTab = (name: Name) => pressControl('tab', name);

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
