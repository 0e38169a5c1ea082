import { render } from 'expo-router/testing-library';
import { Pressable, Text } from 'react-native';

import { findAccessibilityViolations } from '@/test/support/accessibilityAudit';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { runTour, TOURS } from '@/test/support/screenTours';

failOnConsoleOutput();

test.each(TOURS)('%s: controls have a role, a German label, a state and 48 pt', async (_, tour) => {
  expect(await runTour(tour, { language: 'de' }, findAccessibilityViolations)).toEqual([]);
});

test('the audit reports each kind of violation', async () => {
  await render(
    <>
      <Pressable style={{ width: 40, height: 40 }} hitSlop={2} onPress={jest.fn()} />
      <Pressable role="radio" aria-label="km" hitSlop={24} onPress={jest.fn()} />
      <Text allowFontScaling={false}>[missing translation]</Text>
    </>,
  );

  expect(findAccessibilityViolations()).toEqual([
    'View "" has no role',
    'View "" has no label',
    'View "" has a target of 44 × 44 pt',
    'radio "km" has no checked state',
    'Text "[missing translation]" is untranslated',
    'Text "[missing translation]" disables font scaling',
  ]);
});
