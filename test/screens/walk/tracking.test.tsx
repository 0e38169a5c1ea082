import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { movePhone, openRoute, renderActiveWalk } from '@/test/support/phoneActions';
import { createDog, DOG_ID } from '@/test/support/records';
import { advanceTime, renderApp, restartApp } from '@/test/support/renderApp';
import { getButton, getHeading, queryButton, queryWalkRows } from '@/test/support/screenQueries';
import { getDataset } from '@/test/support/testStores';
import {
  openTab,
  pressButton,
  returnFromBackground,
  tapPad,
  toggleCheckbox,
  typeText,
} from '@/test/support/userActions';

failOnConsoleOutput();

const TWO_DOGS = { dogs: [createDog(), createDog({ name: 'Milo' })] };

async function renderWalkOf100m(data = {}) {
  const app = await renderActiveWalk(data);
  await movePhone(app.location, 100, 60);
  return app;
}

describe('the dog picker', () => {
  test('starts with the active dog, and Start needs at least one', async () => {
    await renderApp({ data: TWO_DOGS, route: '/walk' });
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Luna');

    await toggleCheckbox('Luna');

    expect(getButton('Start walk')).toBeDisabled();
  });

  test('a walk with two dogs names both and is saved for each', async () => {
    const app = await renderApp({ data: TWO_DOGS, route: '/walk' });
    await toggleCheckbox('Milo');
    await pressButton('Start walk');
    await movePhone(app.location, 100, 60);
    expect(app.location.notification.title).toBe('Walking with Luna and Milo');

    await pressButton('Finish');
    expect(getHeading('Good walk, Luna and Milo')).toBeVisible();
    await pressButton('Save walk');

    await openTab('Dogs');
    expect(screen.getAllByText('1 walk')).toHaveLength(2);
  });
});

describe('the readouts', () => {
  test('the signal goes from finding GPS to good to weak', async () => {
    const { location } = await renderActiveWalk();
    expect(screen.getByText('Finding GPS…')).toBeVisible();

    await movePhone(location, 10, 6);
    expect(screen.getByText('GPS good')).toBeVisible();

    await act(() => location.emitSample({ accuracy: 80 }));
    expect(screen.getByText('GPS weak')).toBeVisible();
  });

  test('the pace appears only from 50 m', async () => {
    const { location } = await renderActiveWalk();

    await movePhone(location, 40, 20);
    expect(screen.getByLabelText(/^Average pace/)).not.toHaveAccessibleName(/\d/);

    await movePhone(location, 80, 40);
    expect(screen.getByLabelText('Average pace /km: 8:20')).toBeVisible();
  });

  test('they freeze while paused', async () => {
    const { location } = await renderWalkOf100m();

    await pressButton('Pause');
    await movePhone(location, 100, 60);

    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByLabelText('Time: 1:00')).toBeVisible();
    expect(screen.getByLabelText('Distance: 0.10 km')).toBeVisible();
  });
});

describe('ending a walk', () => {
  test('Keep walking closes the summary and tracks again', async () => {
    const app = await renderWalkOf100m();
    await pressButton('Finish');

    await pressButton('Keep walking');
    await movePhone(app.location, 100, 60);

    expect(app.getPathname()).toBe('/walk');
    expect(screen.getByLabelText('Distance: 0.20 km')).toBeVisible();
  });

  test('closing the summary leaves the walk paused and keeps the note', async () => {
    await renderWalkOf100m();
    await pressButton('Finish');
    await typeText('Note', 'Along the river');

    await pressButton('Close');
    expect(screen.getByText('Paused')).toBeVisible();
    await pressButton('Finish');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Along the river');
  });

  test.each([
    ['Discard', 0],
    ['Save anyway', 1],
  ])('a very short walk asks first, and %s leaves %i entries', async (answer, entryCount) => {
    await renderActiveWalk();
    await advanceTime(5000);
    await pressButton('Finish');
    expect(getHeading('That was a very short walk')).toBeVisible();

    await pressButton(answer);

    expect(getButton('Start walk')).toBeVisible();
    await openTab('History');
    expect(queryWalkRows()).toHaveLength(entryCount);
  });

  test('cancelling Discard keeps tracking', async () => {
    const { location } = await renderWalkOf100m();
    await pressButton('Discard');

    await pressButton('Cancel');

    expect(screen.getByText('Tracking')).toBeVisible();
    expect(location.isTracking).toBe(true);
  });

  test('Discard in the summary asks, then returns to the idle Walk tab', async () => {
    const app = await renderWalkOf100m();
    await pressButton('Finish');

    await pressButton('Discard');
    expect(screen.getByText('Discard this walk?')).toBeVisible();
    await pressButton('Discard');

    expect(getButton('Start walk')).toBeVisible();
    expect(getDataset(app).walks).toEqual([]);
  });

  test('a failed save says so, and the retry stores one walk with its note', async () => {
    const app = await renderWalkOf100m();
    await pressButton('Finish');
    await typeText('Note', 'Along the river');
    app.storage.failWrites();

    await pressButton('Save walk');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
    app.storage.clearFailures();
    await pressButton('Save walk');

    expect(getButton('Start walk')).toBeVisible();
    expect(getDataset(app).walks).toMatchObject([{ note: 'Along the river' }]);
  });
});

describe('recovery after a crash', () => {
  async function restartDuringWalk() {
    const app = await renderWalkOf100m();
    jest.setSystemTime(Date.now() + 3_600_000);
    return restartApp(app);
  }

  test('opens the walk at its last checkpoint, and tracks only after Resume', async () => {
    const { location } = await restartDuringWalk();
    expect(screen.getByText(/^Clickwag closed during this walk/)).toBeVisible();
    expect(screen.getByLabelText('Time: 1:00')).toBeVisible();
    expect(location.isTracking).toBe(false);

    await pressButton('Resume');

    expect(location.isTracking).toBe(true);
    expect(screen.queryByText(/^Clickwag closed during this walk/)).toBeNull();
  });

  test('Save stores the walk as it stood', async () => {
    await restartDuringWalk();
    const shownDistance = screen.getByText(/^0\.\d\d$/).props.children;

    await pressButton('Save');

    await openTab('History');
    expect(getButton(new RegExp(`^Walk ·.* 1:00 ·.*${shownDistance}.km`))).toBeVisible();
  });

  test('a discarded walk is not offered at the next start', async () => {
    const app = await restartDuringWalk();

    await pressButton('Discard');
    await pressButton('Discard');
    await restartApp(app, '/walk');

    expect(getButton('Start walk')).toBeVisible();
  });

  test('a session that ended meanwhile is reviewed first, then the walk is offered', async () => {
    const app = await renderWalkOf100m();
    await openTab('Clicker');
    await tapPad(3);
    await advanceTime(5000);
    jest.setSystemTime(Date.now() + 3_600_000);
    await restartApp(app);

    await pressButton('Save session');

    expect(screen.getByText(/^Clickwag closed during this walk/)).toBeVisible();
  });

  test('a failing checkpoint shows a warning', async () => {
    const { location, storage } = await renderActiveWalk();
    storage.failWrites();

    await movePhone(location, 10, 6);

    expect(screen.getByText(/^This walk can’t be stored as you go/)).toBeVisible();
  });
});

describe('the rest of the app during a walk', () => {
  test('the bar above the tabs shows the figures and leads back to the walk', async () => {
    const app = await renderWalkOf100m();
    await openTab('Dogs');

    await pressButton(/^Walking with Luna · 0\.10.km · 1:00$/);

    expect(app.getPathname()).toBe('/walk');
    expect(queryButton(/^Walking with/)).toBeNull();
  });

  test('a clicker session is saved while the walk goes on', async () => {
    const app = await renderActiveWalk();
    await openTab('Clicker');

    await tapPad(3);
    await pressButton('End session');
    await pressButton('Save session');

    expect(getDataset(app).sessions).toMatchObject([{ clickCount: 3 }]);
    expect(app.location.isTracking).toBe(true);
  });

  test('changing the active dog leaves the walk alone', async () => {
    await renderActiveWalk(TWO_DOGS);
    await openTab('Dogs');

    await pressButton(/^Milo/);

    expect(screen.getByRole('button', { name: /^Milo/, selected: true })).toBeVisible();
    expect(getButton(/^Walking with Luna ·/)).toBeVisible();
  });

  test('the walking dog cannot be deleted', async () => {
    await renderActiveWalk();
    await openRoute(`/dog/${DOG_ID}/edit`);

    await pressButton('Delete dog');

    expect(screen.getByText('Luna is on a walk')).toBeVisible();
    expect(queryButton('Delete')).toBeNull();
  });

  test('a return to the app opens the Walk tab on Android only', async () => {
    const app = await renderActiveWalk();
    await openTab('Dogs');

    await returnFromBackground(app, 1000);

    expect(app.getPathname()).toBe(Platform.OS === 'android' ? '/walk' : '/dogs');
  });

  test.each([
    ['a clicker session', '/', () => tapPad()],
    ['a form', '/dog/new', () => typeText('Name', 'Milo')],
  ])('a return to the app does not interrupt %s', async (_, path, startActivity) => {
    const app = await renderActiveWalk();
    await openRoute(path);
    await startActivity();

    await returnFromBackground(app, 1000);

    expect(app.getPathname()).toBe(path);
  });
});
