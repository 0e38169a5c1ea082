import { screen } from 'expo-router/testing-library';

type Name = string | RegExp;

export const getOption = (name: Name) => screen.getByRole('radio', { name });

/** The accessibility labels of the matching controls, in screen order. */
export function getLabels(role: string, name?: Name): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** The labels of the session and walk rows, which are the only buttons with a time of day. */
export function getEntryLabels(): string[] {
  return getLabels('button', / · \d+:\d\d · /);
}
