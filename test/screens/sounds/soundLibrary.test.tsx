import { fireEvent, screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getLabels, getOption } from '@/test/support/labelQueries';
import { createDog, DOG_ID } from '@/test/support/records';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { getButton } from '@/test/support/screenQueries';
import { openTab, pressButton, selectOption, tapPad, typeText } from '@/test/support/userActions';

const lunaWithBell = createDog({ defaultSoundId: 'marker-bell' });

async function slideVolume(volume: number) {
  await fireEvent(
    screen.getByTestId('volume-slider', { includeHiddenElements: true }),
    'valueChange',
    volume,
  );
  await fireEvent(
    screen.getByTestId('volume-slider', { includeHiddenElements: true }),
    'slidingComplete',
    volume,
  );
  await advanceTime();
}

function getWaveformPath(row: ReturnType<typeof getButton>) {
  return row.queryAll(({ type }) => type === 'RNSVGPath').at(-1)?.props.d;
}

failOnConsoleOutput();

describe('the list', () => {
  test('has four groups, and each row has a name, a hint and its own waveform', async () => {
    await renderApp({ data: {}, route: '/sounds' });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    const rows = screen.getAllByRole('button', { name: /^Play / });
    expect(headings).toEqual(['Sounds', 'Clicks', 'Whistles', 'Tones', 'Markers']);
    expect(rows.length).toBeGreaterThanOrEqual(20);
    expect(new Set(rows.map(getWaveformPath)).size).toBe(rows.length);
    expect(getButton('Play Soft click')).toHaveTextContent('Soft clickFor sound-shy dogs');
  });

  test('says which dogs use a sound', async () => {
    const dogs = [lunaWithBell, createDog({ name: 'Milo' }), createDog({ name: 'Pepper' })];
    await renderApp({ data: { dogs }, route: '/sounds' });

    expect(screen.getByHintText(/Used by Luna$/)).toHaveAccessibleName('Play Bell');
    expect(screen.getByHintText(/Used by Milo and Pepper$/)).toHaveAccessibleName(
      'Play Box clicker',
    );
  });

  test('opens from Settings and sets the default with no dog', async () => {
    await renderApp({ route: '/settings' });

    await pressButton(/^Sounds/);
    await selectOption('Use Chirp for all dogs');

    expect(getOption('Use Chirp for all dogs')).toBeChecked();
    expect(getOption('Use Box clicker for all dogs')).not.toBeChecked();
  });

  test('opens from the Dog Editor for that dog, and the unsaved edits stay', async () => {
    await renderApp({ data: {}, route: `/dog/${DOG_ID}/edit` });
    await typeText('Breed', 'Beagle');

    await pressButton(/^Sound/);
    await selectOption('Use Chirp for Luna');
    await pressButton('Back');
    expect(getButton(/^Sound/)).toHaveTextContent(/Chirp/);
    await pressButton('Save');

    expect(screen.getByText('Beagle')).toBeVisible();
    await openTab('Clicker');
    expect(getButton('Change sound, now Chirp')).toBeVisible();
  });
});

describe('a preview', () => {
  test('is marked as playing until the next one starts or it ends', async () => {
    const { audio } = await renderApp({ data: {}, route: '/sounds' });

    await pressButton('Play Bell');
    expect(getButton('Play Bell')).toBeBusy();
    await pressButton('Play Chirp');
    expect(getButton('Play Bell')).not.toBeBusy();
    await advanceTime(3000);

    expect(getButton('Play Chirp')).not.toBeBusy();
    expect(audio.playLog.map(({ soundId }) => soundId)).toEqual(['marker-bell', 'marker-chirp']);
  });

  test('stops on leaving, and neither counts as a click nor changes the sound', async () => {
    const { audio } = await renderApp({ data: {} });
    await tapPad();
    const playerCount = audio.livePlayerCount;
    await pressButton('Change sound, now Box clicker');

    await pressButton('Play Bell');
    await pressButton('Back');

    expect(audio.livePlayerCount).toBe(playerCount);
    expect(screen.getByLabelText('Clicks: 1')).toBeVisible();
    expect(getButton('Change sound, now Box clicker')).toBeVisible();
  });

  test('that cannot be loaded is reported', async () => {
    const { audio } = await renderApp({ data: {}, route: '/sounds' });
    audio.failLoads();

    await pressButton('Play Bell');

    expect(screen.getByText(/^That sound couldn’t be played/)).toBeVisible();
    expect(getButton('Play Bell')).not.toBeBusy();
  });
});

describe('the sound of a dog', () => {
  test('applies to that dog alone, and is loaded when the dog is switched', async () => {
    const { audio } = await renderApp({
      data: { dogs: [createDog(), createDog({ name: 'Milo' })] },
    });
    await pressButton('Change sound, now Box clicker');
    await selectOption('Milo');
    await selectOption('Use Pop for Milo');
    await pressButton('Back');
    expect(getButton('Change sound, now Box clicker')).toBeVisible();

    await pressButton('Switch dog, now Luna');
    await selectOption('Milo');
    await tapPad();

    expect(audio.playLog.map(({ soundId }) => soundId)).toEqual(['marker-pop']);
  });

  test('can be cleared', async () => {
    await renderApp({ data: { dogs: [lunaWithBell] } });
    await pressButton('Change sound, now Bell');
    expect(screen.getByText('Luna has a sound of their own: Bell.')).toBeVisible();

    await pressButton('Use the shared sound');

    expect(screen.getByText('Luna uses the sound for all dogs: Box clicker.')).toBeVisible();
  });

  test.each([
    ['Switch', 'Chirp'],
    ['Keep Bell', 'Bell'],
  ])(
    'is pointed out when a global default is starred, and "%s" gives %s',
    async (answer, sound) => {
      await renderApp({ data: { dogs: [lunaWithBell] } });
      await pressButton('Change sound, now Bell');
      await selectOption('All dogs');

      await selectOption('Use Chirp for all dogs');
      expect(
        screen.getByText('Chirp is now the default, but Luna has a sound of their own: Bell.'),
      ).toBeVisible();
      await pressButton(answer);
      await pressButton('Back');

      expect(getLabels('button', /^Change sound/)).toEqual([`Change sound, now ${sound}`]);
    },
  );

  test('falls back to the default when its stored id is unknown', async () => {
    const dogs = [createDog({ defaultSoundId: 'removed-sound' })];
    const { audio } = await renderApp({ data: { dogs } });

    await tapPad();

    expect(getButton('Change sound, now Box clicker')).toBeVisible();
    expect(audio.playLog.map(({ soundId }) => soundId)).toEqual(['click-box']);
  });

  test('can change during a session, which records the sound of its last click', async () => {
    await renderApp({ data: {} });
    await tapPad();
    await pressButton('Change sound, now Box clicker');
    await selectOption('Use Bell for all dogs');
    await pressButton('Back');

    await tapPad();
    await pressButton('End session');
    await pressButton('Save session');

    await openTab('History');
    await pressButton(/2 clicks/);
    expect(screen.getByText('Today · 12:00 · Bell')).toBeVisible();
  });
});

describe('the volume', () => {
  test('of the chosen scope is used by previews, and that of the dog by the pad', async () => {
    const { audio } = await renderApp({ data: {} });
    await pressButton('Change sound, now Box clicker');
    await slideVolume(0.8);
    await selectOption('Luna');
    await slideVolume(0.3);
    audio.playLog.length = 0;

    await pressButton('Play Bell');
    await selectOption('All dogs');
    await pressButton('Play Bell');
    await pressButton('Back');
    await tapPad();

    expect(audio.playLog.map(({ volume }) => volume)).toEqual([0.3, 0.8, 0.3]);
  });

  test('of a dog can be cleared', async () => {
    const data = { dogs: [createDog({ volume: 0.3 })], settings: { volume: 0.8 } };
    await renderApp({ data, route: `/sounds?dogId=${DOG_ID}` });
    expect(screen.getByText('30%')).toBeVisible();

    await pressButton('Use the shared volume');

    expect(screen.getByText('80%')).toBeVisible();
  });

  test('that the pad plays at is the one shown when the list opens from the Clicker', async () => {
    await renderApp({ data: { dogs: [createDog({ volume: 0.3 })] } });

    await pressButton('Change sound, now Box clicker');

    expect(screen.getByText(/^\d+%$/)).toHaveTextContent('30%');
  });
});

test('a screen reader lowers the volume in steps', async () => {
  await renderApp({ data: {}, route: '/sounds' });
  const slider = screen.getByRole('adjustable', { name: 'Volume' });

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(await screen.findByText('90%')).toBeVisible();
});
