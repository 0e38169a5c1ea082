import { fireEvent, screen, within } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getLabels, getOption } from '@/test/support/labelQueries';
import { createDog, createSession, createSkill, getDaysAgoIso } from '@/test/support/records';
import { advanceTime, createScreenServices, renderApp, restartApp } from '@/test/support/renderApp';
import { getButton, queryButton } from '@/test/support/screenQueries';
import {
  getPad,
  openTab,
  pressButton,
  selectOption,
  tapPad,
  typeText,
} from '@/test/support/userActions';

const LESSON_TITLE = 'First lesson: charge the clicker';

failOnConsoleOutput();

describe('the pad', () => {
  test('sounds on touch-down, and once however long it is held', async () => {
    const { audio } = await renderApp({ data: {} });

    await fireEvent(getPad(), 'responderStart');
    expect(audio.playLog).toHaveLength(1);
    await advanceTime(3000);
    await fireEvent(getPad(), 'responderEnd');

    expect(audio.playLog).toHaveLength(1);
    expect(screen.getByLabelText('Clicks: 1')).toBeVisible();
  });

  test('sounds and counts on the activation of a screen reader', async () => {
    const { audio } = await renderApp({ data: {} });

    await fireEvent(getPad(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(audio.playLog).toHaveLength(1);
    expect(screen.getByLabelText('Clicks: 1')).toBeVisible();
  });

  test('gives ten sounds, ten haptics and a count of 10 for ten taps 120 ms apart', async () => {
    const { audio, haptics } = await renderApp({ data: {} });

    await tapPad(10, 120);

    expect(audio.playLog).toHaveLength(10);
    expect(haptics.feedbackCount).toBe(10);
    expect(screen.getByLabelText('Clicks: 10')).toBeVisible();
  });

  test('gives no haptic when the setting is off', async () => {
    const { audio, haptics } = await renderApp({ data: { settings: { haptics: false } } });

    await tapPad();

    expect(audio.playLog).toHaveLength(1);
    expect(haptics.feedbackCount).toBe(0);
  });

  test('re-renders only the counters on a tap', async () => {
    await renderApp({ data: { skills: [createSkill()] } });
    await tapPad(1, 1000);
    const getAllElements = () => screen.container.queryAll(() => true);
    // React gives a host element a new props object each time that it is rendered.
    const previousProps = new Map(getAllElements().map((element) => [element, element.props]));

    await tapPad();

    const counterCard = screen.getByLabelText('Clicks: 2').parent!;
    const counterElements = new Set(counterCard.queryAll(() => true, { includeSelf: true }));
    const renderedElements = getAllElements().filter(
      (element) => element.props !== previousProps.get(element),
    );
    const otherElements = renderedElements.filter((element) => !counterElements.has(element));
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(otherElements.map((element) => element.type)).toEqual([]);
  });

  test('works while the history is still loading', async () => {
    const app = await renderApp({ data: { sessions: [createSession()] } });
    app.storage.holdReads('sessions');
    const { audio } = await restartApp(app);

    await tapPad();

    expect(queryButton('1-day streak')).toBeNull();
    expect(audio.playLog).toHaveLength(1);
    expect(screen.getByLabelText('Clicks: 1')).toBeVisible();
  });

  test('counts nothing while its sound has failed to load, and works after a retry', async () => {
    const services = createScreenServices();
    services.audio.failLoads();
    await renderApp({ data: {}, services });
    await tapPad();
    expect(within(getPad()).getByText('The sound couldn’t be loaded.')).toBeVisible();
    expect(screen.getByLabelText('Clicks: 0')).toBeVisible();

    services.audio.clearFailures();
    await pressButton('Try again');
    await tapPad();

    expect(screen.queryByText('The sound couldn’t be loaded.')).toBeNull();
    expect(services.audio.playLog).toHaveLength(1);
  });
});

describe('the counters', () => {
  test('show the time and the clicks per minute from the first tap', async () => {
    await renderApp({ data: {} });
    await advanceTime(5000);
    expect(screen.getByLabelText('Time: 0:00')).toBeVisible();

    await tapPad(3, 5000);

    expect(screen.getByLabelText('Time: 0:15')).toBeVisible();
    expect(screen.getByLabelText('Per minute: 12')).toBeVisible();
  });

  test('drop the last click silently on undo', async () => {
    const { audio, haptics } = await renderApp({ data: {} });
    await tapPad(3);

    await pressButton('Undo last click');

    expect(screen.getByLabelText('Clicks: 2')).toBeVisible();
    expect(audio.playLog).toHaveLength(3);
    expect(haptics.feedbackCount).toBe(3);
  });

  test('leave no session to end once the only click is undone', async () => {
    await renderApp({ data: {} });
    await tapPad();

    await pressButton('Undo last click');

    expect(getButton('End session')).toBeDisabled();
    expect(getButton('Undo last click')).toBeDisabled();
    expect(screen.getByText('Tap anywhere here to start')).toBeVisible();
  });
});

describe('skill chips', () => {
  test('list the most recently used skill first', async () => {
    const [sit, spin] = [createSkill({ name: 'Sit' }), createSkill({ name: 'Spin' })];
    const sessions = [
      createSession({ skillId: sit.id, startedAt: getDaysAgoIso(2) }),
      createSession({ skillId: spin.id, startedAt: getDaysAgoIso(1) }),
    ];
    await renderApp({ data: { skills: [sit, spin], sessions } });

    expect(getLabels('radio')).toEqual(['Spin', 'Sit']);
  });

  test('select the existing skill when its name is typed in another case', async () => {
    await renderApp({ data: { skills: [createSkill({ name: 'Sit' })] } });

    await pressButton('Add a skill');
    await typeText('Skill name', ' SIT ');
    await pressButton('Save');

    expect(getLabels('radio')).toEqual(['Sit']);
    expect(getOption('Sit')).toBeChecked();
  });
});

describe('notices', () => {
  test('the silent-mode banner shows where the switch mutes the sound, until dismissed', async () => {
    const services = createScreenServices();
    services.audio.isMutedBySilentSwitch = true;
    const app = await renderApp({ data: {}, services });
    expect(screen.getByText('Silent mode mutes the clicker.')).toBeVisible();

    await pressButton('Dismiss');
    await restartApp(app);

    expect(screen.queryByText('Silent mode mutes the clicker.')).toBeNull();
  });

  test('the first lesson stays dismissed after a restart', async () => {
    const app = await renderApp({ data: {} });

    await pressButton('Dismiss the first lesson');
    expect(screen.queryByText(LESSON_TITLE)).toBeNull();
    await restartApp(app);

    expect(screen.queryByText(LESSON_TITLE)).toBeNull();
  });

  test('the first lesson stays in place during the first session, and goes once it is saved', async () => {
    await renderApp({ data: {} });
    await tapPad();
    await pressButton('Dismiss the first lesson');
    expect(screen.getByText(LESSON_TITLE)).toBeVisible();

    await pressButton('End session');
    await pressButton('Save session');

    expect(screen.queryByText(LESSON_TITLE)).toBeNull();
  });
});

test('the header shows the streak, which opens History', async () => {
  const sessions = [0, 1].map((dayCount) => createSession({ startedAt: getDaysAgoIso(dayCount) }));
  const { getPathname } = await renderApp({ data: { sessions } });

  expect(getButton('2-day streak')).toHaveTextContent('2');
  await pressButton('2-day streak');

  expect(getPathname()).toBe('/history');
});

test('the streak opens the History of its own dog after another dog was filtered', async () => {
  const dogs = [createDog(), createDog({ name: 'Milo' })];
  await renderApp({ data: { dogs, sessions: [createSession()] }, route: '/history' });
  await pressButton('Filter by dog, now Luna');
  await selectOption('Milo');
  await openTab('Clicker');

  await pressButton('1-day streak');

  expect(getLabels('button', /^Filter by dog/)).toEqual(['Filter by dog, now Luna']);
});
