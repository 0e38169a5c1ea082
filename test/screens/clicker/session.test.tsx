import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getEntryLabels, getOption } from '@/test/support/labelQueries';
import { createDog, createSkill } from '@/test/support/records';
import { advanceTime, renderApp, restartApp } from '@/test/support/renderApp';
import { getButton, getHeading, queryButton } from '@/test/support/screenQueries';
import {
  navigateBack,
  openTab,
  pressButton,
  returnFromBackground,
  selectOption,
  tapPad,
  typeText,
} from '@/test/support/userActions';

const OVER_IDLE_TIMEOUT_MS = 31 * 60_000;

failOnConsoleOutput();

describe('the summary', () => {
  test('saves the skill, rating and note, and resets the counter', async () => {
    await renderApp({ data: {} });
    await tapPad(2);
    await pressButton('Add a skill');
    await typeText('Skill name', 'Recall');
    await pressButton('Save');
    await pressButton('End session');
    expect(screen.getByText('Recall · Box clicker')).toBeVisible();

    await selectOption('5 of 5 stars');
    await typeText('Note', 'Came at once');
    await pressButton('Save session');

    expect(screen.getByLabelText('Clicks: 0')).toBeVisible();
    await openTab('History');
    await pressButton('Recall · 12:00 · 2 clicks · 0:00 · 5 of 5 stars');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Came at once');
  });

  test.each([
    ['Keep training', () => pressButton('Keep training')],
    ['the Back gesture', navigateBack],
  ])('returns to the running session on %s', async (_name, dismissSummary) => {
    await renderApp({ data: {} });
    await tapPad(2);
    await pressButton('End session');

    await dismissSummary();
    await tapPad();

    expect(queryButton('Save session')).toBeNull();
    expect(screen.getByLabelText('Clicks: 3')).toBeVisible();
  });

  test('discards the session after a confirmation', async () => {
    await renderApp({ data: {} });
    await tapPad(2);
    await pressButton('End session');

    await pressButton('Discard');
    expect(screen.getByText('Discard this session?')).toBeVisible();
    await pressButton('Discard');

    expect(screen.getByLabelText('Clicks: 0')).toBeVisible();
    await openTab('History');
    expect(screen.getByText('No history yet')).toBeVisible();
  });

  test('keeps the input after a failed save, and saves once on the retry', async () => {
    const { storage } = await renderApp({ data: {} });
    await tapPad(2);
    await pressButton('End session');
    await selectOption('3 of 5 stars');
    await typeText('Note', 'Distracted');

    storage.failWrites();
    await pressButton('Save session');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
    expect(getOption('3 of 5 stars')).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Distracted');
    storage.clearFailures();
    await pressButton('Save session');

    await openTab('History');
    expect(getEntryLabels()).toEqual(['Session · 12:00 · 2 clicks · 0:00 · 3 of 5 stars']);
  });
});

describe('a running session', () => {
  test('keeps the screen awake from the first tap until it ends', async () => {
    const { system } = await renderApp({ data: {} });
    expect(system.keepAwakeTags.size).toBe(0);

    await tapPad();
    expect(system.keepAwakeTags.size).toBe(1);
    await pressButton('End session');

    expect(system.keepAwakeTags.size).toBe(0);
  });

  test('survives a tab change', async () => {
    await renderApp({ data: {} });
    await tapPad(2, 0);

    await openTab('Dogs');
    await advanceTime(5000);
    await openTab('Clicker');

    expect(screen.getByLabelText('Clicks: 2')).toBeVisible();
    expect(screen.getByLabelText('Time: 0:05')).toBeVisible();
  });

  test('survives a restart with its skill', async () => {
    const app = await renderApp({ data: { skills: [createSkill()] } });
    await selectOption('Sit');
    await tapPad(2);

    await restartApp(app);
    await tapPad();

    expect(screen.getByLabelText('Clicks: 3')).toBeVisible();
    expect(getOption('Sit')).toBeChecked();
  });
});

describe('after 30 idle minutes', () => {
  test('the summary opens on return, and offers only Save and Discard', async () => {
    const app = await renderApp({ data: {} });
    await tapPad();

    await returnFromBackground(app, OVER_IDLE_TIMEOUT_MS);
    await navigateBack();

    expect(screen.getByText(/^No clicks for 30 minutes/)).toBeVisible();
    expect(getButton('Save session')).toBeVisible();
    expect(getButton('Discard')).toBeVisible();
    expect(queryButton('Keep training')).toBeNull();
    expect(queryButton('Close')).toBeNull();
  });

  test('a restart opens the summary, and the saved session ends at its last click', async () => {
    const app = await renderApp({ data: {} });
    await tapPad(2, 4000);
    jest.setSystemTime(Date.now() + OVER_IDLE_TIMEOUT_MS);

    await restartApp(app);
    await pressButton('Save session');

    await openTab('History');
    expect(getEntryLabels()).toEqual(['Session · 12:00 · 2 clicks · 0:04']);
  });

  test('discarding the session returns to the form that was open, with its input', async () => {
    const app = await renderApp({ data: {} });
    await tapPad();
    await openTab('Dogs');
    await pressButton('Add a dog');
    await typeText('Name', 'Milo');

    await returnFromBackground(app, OVER_IDLE_TIMEOUT_MS);
    await pressButton('Discard');
    await pressButton('Discard');

    expect(queryButton('Save session')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Milo');
  });
});

describe('switching dog during a session', () => {
  async function requestSwitchToMilo() {
    await renderApp({ data: { dogs: [createDog(), createDog({ name: 'Milo' })] } });
    await tapPad(2);
    await pressButton('Switch dog, now Luna');
    await selectOption('Milo');
  }

  test('opens the summary first, and saves the clicks for the first dog', async () => {
    await requestSwitchToMilo();
    expect(screen.getByText('Save or discard this session to switch to Milo.')).toBeVisible();

    await pressButton('Save session');

    expect(getHeading('Milo')).toBeVisible();
    expect(screen.getByLabelText('Clicks: 0')).toBeVisible();
    await openTab('History');
    await pressButton('Filter by dog, now Milo');
    await selectOption('All dogs');
    expect(getEntryLabels()).toEqual(['Session · Luna · 12:00 · 2 clicks · 0:00']);
  });

  test('is cancelled by Keep training', async () => {
    await requestSwitchToMilo();

    await pressButton('Keep training');
    await pressButton('End session');
    await pressButton('Save session');

    expect(getHeading('Luna')).toBeVisible();
  });
});
