import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { createFakeSystemService } from '@/test/fakes/fakeSystemService';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getEntryLabels, getLabels } from '@/test/support/labelQueries';
import {
  createDog,
  createSession,
  createWalk,
  getDaysAgoIso,
  type DatasetOverrides,
} from '@/test/support/records';
import { advanceTime, createScreenServices, renderApp, restartApp } from '@/test/support/renderApp';
import { getHeading } from '@/test/support/screenQueries';
import { pressButton, returnFromBackground, selectOption } from '@/test/support/userActions';

const HALF_DAY_MS = 12 * 60 * 60_000;

function renderHistory(data: DatasetOverrides) {
  return renderApp({ data, route: '/history' });
}

function createSessionsOnDays(...dayCounts: number[]) {
  return dayCounts.map((dayCount) => createSession({ startedAt: getDaysAgoIso(dayCount) }));
}

async function selectPeriod(period: string) {
  await pressButton(/^Change period/);
  await selectOption(period);
}

failOnConsoleOutput();

describe('the list', () => {
  test('groups sessions and walks by day, newest first', async () => {
    const walks = [createWalk({ startedAt: getDaysAgoIso(0, 10) })];
    await renderHistory({ sessions: createSessionsOnDays(0, 1, 2), walks });

    const dayHeadings = screen.getAllByRole('heading', { name: /day/ });
    expect(dayHeadings.map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
      'Monday 15 June',
    ]);
    expect(getEntryLabels().slice(0, 2)).toEqual([
      'Walk · 10:00 · 30:00 · 15:00 /km · 2.00 km',
      'Session · 9:00 · 10 clicks · 5:00',
    ]);
  });

  test('is filtered by type, which also picks the chart and leaves the streak', async () => {
    await renderHistory({ sessions: createSessionsOnDays(1), walks: [createWalk()] });

    await selectOption('Walks');

    expect(getEntryLabels()).toEqual([expect.stringMatching(/^Walk/)]);
    expect(getLabels('img', /^Chart/)).toEqual([expect.stringContaining('Total: 2 km')]);
    expect(screen.getByText('2-day streak')).toBeVisible();
  });

  test('is filtered by period, up to all time', async () => {
    await renderHistory({ sessions: createSessionsOnDays(6, 7, 30, 90) });
    const rowCounts = [getEntryLabels().length];

    for (const period of ['30 days', '90 days', 'All time']) {
      await selectPeriod(period);
      rowCounts.push(getEntryLabels().length);
    }

    expect(rowCounts).toEqual([1, 2, 3, 4]);
  });

  test('lists and counts a shared walk once for all dogs', async () => {
    const milo = createDog({ name: 'Milo' });
    const walkGroupId = 'a0000000-0000-4000-8000-000000000001';
    const walks = [createWalk({ walkGroupId }), createWalk({ walkGroupId, dogId: milo.id })];
    await renderHistory({ dogs: [createDog(), milo], walks });

    await pressButton('Filter by dog, now Luna');
    await selectOption('All dogs');

    expect(getEntryLabels()).toEqual(['Walk · Luna and Milo · 9:00 · 30:00 · 15:00 /km · 2.00 km']);
    expect(getLabels('img', /km/)).toEqual([expect.stringContaining('Total: 2 km')]);
  });
});

describe('without rows', () => {
  test('no history invites the user to train', async () => {
    const { getPathname } = await renderHistory({});
    expect(screen.getByText('No history yet')).toBeVisible();

    await pressButton('Start training');

    expect(getPathname()).toBe('/');
  });

  test('the invitation for a filtered dog opens the Clicker for that dog', async () => {
    await renderHistory({ dogs: [createDog(), createDog({ name: 'Milo' })] });
    await pressButton('Filter by dog, now Luna');
    await selectOption('Milo');

    await pressButton('Start training');

    expect(getLabels('button', /^Switch dog/)).toEqual(['Switch dog, now Milo']);
  });

  test('a filter with no match says so, and offers to show everything', async () => {
    await renderHistory({ sessions: createSessionsOnDays(200) });
    await selectOption('Walks');
    expect(screen.getByText('Nothing for this filter')).toBeVisible();

    await pressButton('Show everything');

    expect(getEntryLabels()).toHaveLength(1);
  });

  test('a history that is still loading does not look empty', async () => {
    const app = await renderHistory({ sessions: [createSession()] });
    const releaseReads = app.storage.holdReads('sessions');
    await restartApp(app, '/history');
    expect(screen.getByText('Loading…')).toBeVisible();
    expect(screen.queryByText('No history yet')).toBeNull();

    await act(releaseReads);
    await advanceTime();

    expect(getEntryLabels()).toHaveLength(1);
  });

  test('a failed read is reported, and can be retried', async () => {
    const app = await renderHistory({ sessions: [createSession()] });
    const releaseReads = app.storage.holdReads('sessions');
    await restartApp(app, '/history');
    app.storage.failReads();
    await act(releaseReads);
    await advanceTime();
    expect(screen.getByText('Your data couldn’t be read')).toBeVisible();

    app.storage.clearFailures();
    await pressButton('Try again');

    expect(getEntryLabels()).toHaveLength(1);
  });
});

describe('the streak card', () => {
  test.each([
    ['2-day streak', 'Best so far: 3 days', [0, 1, 20, 21, 22]],
    ['Train or walk today to make it 3', 'Best so far: 2 days', [1, 2]],
    ['0-day streak', 'Best so far: 1 day', [2]],
  ])('reads "%s" and "%s" for entries %j days ago', async (headline, best, dayCounts) => {
    await renderHistory({ sessions: createSessionsOnDays(...dayCounts) });

    expect(screen.getByText(headline)).toBeVisible();
    expect(screen.getByText(best)).toBeVisible();
  });

  test('names the active days of the calendar strip', async () => {
    await renderHistory({ sessions: createSessionsOnDays(2, 7), walks: [createWalk()] });

    expect(getLabels('img', /^Active days/)).toEqual(['Active days: 15 Jun, 17 Jun']);
  });
});

describe('the figures roll over', () => {
  test('at midnight', async () => {
    await renderHistory({ sessions: [createSession()] });
    jest.setSystemTime(Date.now() + HALF_DAY_MS - 1000);

    await advanceTime(10_000);

    expect(getHeading('Yesterday')).toBeVisible();
    expect(screen.getByText('Train or walk today to make it 2')).toBeVisible();
  });

  test('on return to the app', async () => {
    const app = await renderHistory({ sessions: createSessionsOnDays(0, 6) });

    await returnFromBackground(app, HALF_DAY_MS);

    expect(getHeading('Yesterday')).toBeVisible();
    expect(getEntryLabels()).toHaveLength(1);
  });
});

describe('the training chart', () => {
  test('summarizes clicks or sessions for a screen reader', async () => {
    await renderHistory({ sessions: createSessionsOnDays(0, 2, 2) });
    expect(getLabels('img', /clicks/)).toEqual([
      'Chart from 11 Jun to 17 Jun. Total: 30 clicks. Highest: 20 clicks, 15 Jun.',
    ]);

    const metricControl = within(screen.getByLabelText('Chart'));
    await fireEvent.press(metricControl.getByRole('radio', { name: 'Sessions' }));

    expect(getLabels('img', /sessions/)).toEqual([
      'Chart from 11 Jun to 17 Jun. Total: 3 sessions. Highest: 2 sessions, 15 Jun.',
    ]);
  });

  test('shows the value of the touched bar', async () => {
    await renderHistory({ sessions: createSessionsOnDays(6) });

    const chart = screen.getByRole('img', { name: /clicks/ });
    await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 1 } });

    expect(screen.getByText('11 Jun · 10 clicks')).toBeVisible();
  });

  test('groups all time by month', async () => {
    await renderHistory({ sessions: createSessionsOnDays(0, 400, 401) });

    await selectPeriod('All time');

    expect(getLabels('img', /clicks/)).toEqual([
      'Chart from May 2025 to June 2026. Total: 30 clicks. Highest: 20 clicks, May 2025.',
    ]);
  });
});

test('the distance chart starts its weeks as the locale says', async () => {
  const services = createScreenServices({ system: createFakeSystemService({ firstWeekday: 0 }) });
  await renderApp({ data: { walks: [createWalk()] }, route: '/history', services });

  expect(getLabels('img', /km/)).toEqual([
    expect.stringContaining('Highest: 2 km, Week of 14 Jun'),
  ]);
});
