import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getLabels } from '@/test/support/labelQueries';
import { createDog, createSession, createWalk, getDaysAgoIso } from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { getButton, getHeading } from '@/test/support/screenQueries';
import {
  longPressButton,
  openTab,
  pressButton,
  tapPad,
  typeText,
} from '@/test/support/userActions';

const milo = createDog({ name: 'Milo' });
const dogs = [createDog(), milo, createDog({ name: 'Pepper' })];

failOnConsoleOutput();

describe('a card', () => {
  test('counts the sessions and walks of its dog in the last 7 days', async () => {
    const sessions = [0, 6, 7].map((dayCount) =>
      createSession({ startedAt: getDaysAgoIso(dayCount) }),
    );
    const walks = [createWalk(), createWalk({ dogId: milo.id })];
    await renderApp({ data: { dogs, sessions, walks }, route: '/dogs' });

    expect(getButton(/^Luna/)).toHaveTextContent(/2 sessions1 walk/);
    expect(getButton(/^Milo/)).toHaveTextContent(/0 sessions1 walk/);
  });

  test('makes its dog active on a tap', async () => {
    await renderApp({ data: { dogs }, route: '/dogs' });

    await pressButton(/^Milo/);

    expect(getButton(/^Milo/)).toBeSelected();
    expect(getButton(/^Luna/)).not.toBeSelected();
    await openTab('Clicker');
    expect(getHeading('Milo')).toBeVisible();
  });

  test('opens the editor on a long press, without making its dog active', async () => {
    await renderApp({ data: { dogs }, route: '/dogs' });

    await longPressButton(/^Milo/);
    await typeText('Name', 'Max');
    await pressButton('Save');

    expect(getButton(/^Max/)).not.toBeSelected();
  });
});

test('a dog that is added during a session does not take over its clicks', async () => {
  await renderApp({ data: {} });
  await tapPad(2);

  await pressButton('Switch dog, now Luna');
  await pressButton('Add a dog');
  await typeText('Name', 'Milo');
  await pressButton('Save');
  await openTab('Clicker');

  expect(getHeading('Luna')).toBeVisible();
  expect(screen.getByLabelText('Clicks: 2')).toBeVisible();
});

describe('deleting a dog', () => {
  test('says how many sessions and walks go with it, and can be cancelled', async () => {
    const sessions = [
      createSession(),
      createSession({ startedAt: getDaysAgoIso(400) }),
      createSession({ dogId: milo.id }),
    ];
    await renderApp({ data: { dogs, sessions, walks: [createWalk()] }, route: '/dogs' });
    await longPressButton(/^Luna/);

    await pressButton('Delete dog');
    expect(screen.getByText('Delete Luna?')).toBeVisible();
    expect(screen.getByText(/^This also deletes 2 sessions and 1 walk\./)).toBeVisible();
    await pressButton('Cancel');
    await pressButton('Back');

    expect(getButton(/^Luna/)).toBeVisible();
  });

  test('from its profile returns to Dogs, with the next dog active', async () => {
    await renderApp({ data: { dogs, settings: { activeDogId: milo.id } }, route: '/dogs' });
    await pressButton('Open the profile of Milo');
    await pressButton('Edit');

    await pressButton('Delete dog');
    await pressButton('Delete');

    expect(getLabels('button', /^Open the profile/)).toEqual([
      'Open the profile of Luna',
      'Open the profile of Pepper',
    ]);
    expect(getButton(/^Pepper/)).toBeSelected();
  });

  test('that is the last one shows the first-run prompt, even with unsaved edits', async () => {
    await renderApp({ data: {}, route: '/dogs' });
    await longPressButton(/^Luna/);
    await typeText('Breed', 'Beagle');

    await pressButton('Delete dog');
    await pressButton('Delete');

    expect(getButton('Add your first dog')).toBeVisible();
  });

  test('reports a failure in the dialog, which stays open for a retry', async () => {
    const { storage } = await renderApp({ data: {}, route: '/dogs' });
    await longPressButton(/^Luna/);
    await pressButton('Delete dog');

    storage.failWrites();
    await pressButton('Delete');
    expect(screen.getByText('That couldn’t be deleted. Please try again.')).toBeVisible();
    storage.clearFailures();
    await pressButton('Delete');

    expect(getButton('Add your first dog')).toBeVisible();
  });
});
