import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getEntryLabels, getLabels } from '@/test/support/labelQueries';
import {
  createDog,
  createSession,
  createSkill,
  createWalk,
  type DatasetOverrides,
} from '@/test/support/records';
import { renderApp } from '@/test/support/renderApp';
import { getHeading } from '@/test/support/screenQueries';
import {
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
  toggleCheckbox,
  typeText,
} from '@/test/support/userActions';

const milo = createDog({ name: 'Milo' });
const dogs = [createDog(), milo];

async function openOnlyEntry(data: DatasetOverrides) {
  await renderApp({ data, route: '/history' });
  await pressButton(/ · 9:00 · /);
}

async function openPastEntryForm(name: RegExp, data: DatasetOverrides = {}) {
  await renderApp({ data, route: '/history' });
  await pressButton('Add a past session or walk');
  await pressButton(name);
}

async function filterByDog(name: string) {
  await pressButton(/^Filter by dog/);
  await selectOption(name);
}

failOnConsoleOutput();

describe('a session', () => {
  test('has its note, rating and skill edited', async () => {
    await openOnlyEntry({ sessions: [createSession({ rating: 2 })], skills: [createSkill()] });

    await selectOption('4 of 5 stars');
    await selectOption('Sit');
    await typeText('Note', 'Better indoors');
    await pressButton('Save changes');

    await pressButton('Sit · 9:00 · 10 clicks · 5:00 · 4 of 5 stars');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Better indoors');
  });

  test('asks before an unsaved edit is lost', async () => {
    await openOnlyEntry({ sessions: [createSession()] });
    await selectOption('4 of 5 stars');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getEntryLabels()).toEqual(['Session · 9:00 · 10 clicks · 5:00']);
  });

  test('is deleted after a confirmation', async () => {
    await openOnlyEntry({ sessions: [createSession()] });

    await pressButton('Delete session');
    expect(screen.getByText(/^It will be removed from the history of Luna\./)).toBeVisible();
    await pressButton('Delete');

    expect(screen.getByText('No history yet')).toBeVisible();
  });

  test('moves to another dog, who gets its skill', async () => {
    const skill = createSkill();
    await openOnlyEntry({
      dogs,
      skills: [skill],
      sessions: [createSession({ skillId: skill.id })],
    });

    await selectOption('Milo');
    await pressButton('Save changes');

    expect(getEntryLabels()).toEqual([]);
    await openTab('Dogs');
    await pressButton('Open the profile of Milo');
    expect(getLabels('button', /^Sit/)).toEqual(['Sit · Learning · 1 session · today']);
  });
});

describe('a walk', () => {
  const walkGroupId = 'a0000000-0000-4000-8000-000000000001';
  const sharedWalks = [createWalk({ walkGroupId }), createWalk({ walkGroupId, dogId: milo.id })];

  test('has its distance and duration corrected, and the pace follows', async () => {
    await openOnlyEntry({ walks: [createWalk()] });

    await typeText('Distance (km)', '1,5');
    await typeText('Minutes', '18');
    expect(screen.getByLabelText('Pace /km: 12:00')).toBeVisible();
    await pressButton('Save changes');

    expect(getEntryLabels()).toEqual(['Walk · 9:00 · 18:00 · 12:00 /km · 1.50 km']);
  });

  test('keeps its measured distance when only the note is edited', async () => {
    await openOnlyEntry({ walks: [createWalk({ distanceM: 104, activeDurationSec: 104 })] });

    await typeText('Note', 'Rain');
    await pressButton('Save changes');

    expect(getEntryLabels()).toEqual(['Walk · 9:00 · 1:44 · 16:40 /km · 0.10 km']);
  });

  test('that is shared is edited for every dog', async () => {
    await openOnlyEntry({ dogs, walks: sharedWalks });
    expect(screen.getByText('Changes apply to every dog on this walk.')).toBeVisible();

    await typeText('Distance (km)', '3');
    await pressButton('Save changes');

    await filterByDog('Milo');
    expect(getEntryLabels()).toEqual(['Walk · 9:00 · 30:00 · 10:00 /km · 3.00 km']);
  });

  test('that is shared is deleted for every dog that the confirmation names', async () => {
    await openOnlyEntry({ dogs, walks: sharedWalks });

    await pressButton('Delete walk');
    expect(screen.getByText(/from the history of Luna and Milo\./)).toBeVisible();
    await pressButton('Delete');

    await filterByDog('All dogs');
    expect(screen.getByText('No history yet')).toBeVisible();
  });
});

describe('a past session', () => {
  test('is listed at the chosen day and time', async () => {
    await openPastEntryForm(/^Past session/);

    await pickDateTime('Date', new Date(2026, 5, 16, 11));
    await pickDateTime('Start time', new Date(2026, 5, 16, 18, 30));
    await typeText('Minutes', '1,5');
    await typeText('Clicks', '12');
    await typeText('Skill', 'Spin');
    await pressButton('Save session');

    expect(getHeading('Yesterday')).toBeVisible();
    expect(getEntryLabels()).toEqual(['Spin · 18:30 · 12 clicks · 1:30']);
  });

  test('needs a duration and at least one click', async () => {
    await openPastEntryForm(/^Past session/);
    await typeText('Clicks', '0');

    await pressButton('Save session');

    expect(screen.getByRole('alert', { name: 'Enter how long it took.' })).toBeVisible();
    expect(screen.getByRole('alert', { name: /from 1 to 9999/ })).toBeVisible();
  });

  test('from before the shown period is in the list after the save', async () => {
    await openPastEntryForm(/^Past session/);

    await pickDateTime('Date', new Date(2026, 5, 7, 11));
    await typeText('Minutes', '2');
    await typeText('Clicks', '12');
    await pressButton('Save session');

    expect(getEntryLabels()).toEqual(['Session · 11:00 · 12 clicks · 2:00']);
  });
});

describe('a past walk', () => {
  test('reads "1,5" as one and a half, and is saved for each chosen dog', async () => {
    await openPastEntryForm(/^Past walk/, { dogs });

    await toggleCheckbox('Milo');
    await typeText('Minutes', '30');
    await typeText('Distance (km)', '1,5');
    await pressButton('Save walk');

    await filterByDog('All dogs');
    expect(getEntryLabels()).toEqual([
      'Walk · Luna and Milo · 11:00 · 30:00 · 20:00 /km · 1.50 km',
    ]);
  });

  test('of 1.5 miles in 30 minutes has a pace of 20:00 per mile', async () => {
    await openPastEntryForm(/^Past walk/, { settings: { units: 'mi' } });

    await typeText('Minutes', '30');
    await typeText('Distance (mi)', '1.5');
    await pressButton('Save walk');

    expect(getEntryLabels()).toEqual(['Walk · 11:00 · 30:00 · 20:00 /mi · 1.50 mi']);
  });

  async function saveWalkEndingInFuture() {
    await openPastEntryForm(/^Past walk/);
    await typeText('Minutes', '61');
    await typeText('Distance (km)', '4');
    await pressButton('Save walk');
  }

  test('cannot end in the future', async () => {
    await saveWalkEndingInFuture();

    expect(screen.getByRole('alert')).toHaveTextContent(/it would end in the future/);
  });

  test('loses the error about the future once its start is moved back', async () => {
    await saveWalkEndingInFuture();

    await pickDateTime('Start time', new Date(2026, 5, 17, 8));

    expect(screen.queryByText(/it would end in the future/)).toBeNull();
  });
});
