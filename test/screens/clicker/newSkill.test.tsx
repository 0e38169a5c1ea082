import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { renderApp } from '@/test/support/renderApp';
import { getPad, pressButton, typeText } from '@/test/support/userActions';

failOnConsoleOutput();

async function closeSheetWithTypedName() {
  const app = await renderApp({ data: {} });
  await pressButton('Add a skill');
  await typeText('Skill name', 'Spin');
  await pressButton('Close');
  return app;
}

test('a typed name stays when the user keeps editing', async () => {
  await closeSheetWithTypedName();

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Skill name')).toHaveDisplayValue('Spin');
});

test('discarding a typed name returns to the pad with no new skill', async () => {
  const { skillStore } = await closeSheetWithTypedName();

  await pressButton('Discard');

  expect(getPad()).toBeVisible();
  expect(skillStore.getState().skills).toEqual([]);
});
