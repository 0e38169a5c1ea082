import { screen } from 'expo-router/testing-library';

import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getEntryLabels, getLabels, getOption } from '@/test/support/labelQueries';
import {
  createDog,
  createSession,
  createSkill,
  createWalk,
  getDaysAgoIso,
  type DatasetOverrides,
} from '@/test/support/records';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { getHeading } from '@/test/support/screenQueries';
import { openTab, pressButton, selectOption, tapPad, typeText } from '@/test/support/userActions';

const milo = createDog({ name: 'Milo' });
const dogs = [createDog(), milo];

async function openProfile(data: DatasetOverrides, name = 'Luna') {
  await renderApp({ data, route: '/dogs' });
  await pressButton(`Open the profile of ${name}`);
}

async function saveSession(clickCount: number) {
  await tapPad(clickCount);
  await pressButton('End session');
  await pressButton('Save session');
}

failOnConsoleOutput();

describe('the profile', () => {
  test('totals the whole history of its own dog', async () => {
    const sessions = [
      createSession({ clickCount: 1200, startedAt: getDaysAgoIso(400) }),
      createSession({ clickCount: 34 }),
      createSession({ dogId: milo.id }),
    ];
    await openProfile({ dogs, sessions, walks: [createWalk({ distanceM: 8400 })] });

    expect(screen.getByLabelText('Sessions: 2')).toBeVisible();
    expect(screen.getByLabelText('Clicks: 1,234')).toBeVisible();
    expect(screen.getByLabelText('Walked: 8.4 km')).toBeVisible();
  });

  test('of a dog without skills opens the Clicker for that dog', async () => {
    await openProfile({ dogs }, 'Milo');

    await pressButton('Start training');

    expect(getLabels('button', /^Switch dog/)).toEqual(['Switch dog, now Milo']);
  });
});

describe('milestones', () => {
  test('show their date or the progress toward them, in the chosen unit', async () => {
    const walks = [createWalk({ distanceM: 12_070, startedAt: getDaysAgoIso(3) })];
    await openProfile({ walks, settings: { units: 'mi' } });

    await pressButton('See all');

    expect(screen.getByLabelText('First walk · 14 Jun')).toBeVisible();
    expect(screen.getByLabelText('10 mi · 2.5 mi to go')).toBeVisible();
    expect(screen.getByLabelText('First session · Not yet')).toBeVisible();
    expect(screen.getByLabelText('10,000 clicks · 10,000 clicks to go')).toBeVisible();
  });

  test('are celebrated silently by the save that reaches them', async () => {
    const { audio } = await renderApp({ data: { sessions: [createSession({ clickCount: 98 })] } });

    await saveSession(2);

    expect(screen.getByText('A milestone for Luna!')).toBeOnTheScreen();
    expect(screen.getByText('100 clicks')).toBeOnTheScreen();
    expect(audio.playLog).toHaveLength(2);
    await advanceTime(10_000);
    expect(screen.queryByText('A milestone for Luna!')).toBeNull();
  });

  test('are not celebrated again by a later save', async () => {
    await renderApp({ data: { sessions: [createSession({ clickCount: 100 })] } });

    await saveSession(1);

    expect(screen.getByText('Session saved')).toBeOnTheScreen();
    expect(screen.queryByText('A milestone for Luna!')).toBeNull();
  });
});

describe('a skill', () => {
  const sit = createSkill({ name: 'Sit' });
  const down = createSkill({ name: 'Down' });
  const data = {
    skills: [sit, down],
    sessions: [
      createSession({ skillId: sit.id, rating: 2, startedAt: getDaysAgoIso(5) }),
      createSession({ skillId: sit.id, rating: 4, startedAt: getDaysAgoIso(3) }),
      createSession({ skillId: down.id, startedAt: getDaysAgoIso(1) }),
    ],
  };
  const getSkillLabels = () => getLabels('button', / · (Learning|Practising|Mastered) · /);

  async function openSkill(name: RegExp) {
    await openProfile(data);
    await pressButton(name);
  }

  async function renameSkill(name: string) {
    await pressButton('Rename');
    await typeText('Skill name', name);
    await pressButton('Save');
  }

  test('shows its stage, session count, last practice and rating trend', async () => {
    await openProfile(data);

    expect(getSkillLabels()).toEqual([
      'Down · Learning · 1 session · yesterday',
      'Sit · Learning · 2 sessions · 3 days ago · Recent ratings: 2, 4',
    ]);
  });

  test('opens to its own sessions', async () => {
    await openSkill(/^Sit/);

    expect(getEntryLabels()).toEqual([
      'Sit · 9:00 · 10 clicks · 5:00 · 4 of 5 stars',
      'Sit · 9:00 · 10 clicks · 5:00 · 2 of 5 stars',
    ]);
  });

  test('that is mastered becomes a dated milestone', async () => {
    await openSkill(/^Down/);

    await selectOption('Mastered');
    expect(getOption('Mastered')).toBeChecked();
    expect(screen.getByText('Mastered on 17 Jun 2026')).toBeVisible();
    await pressButton('Back');

    expect(screen.getByLabelText('Mastered: Down · 17 Jun')).toBeVisible();
    expect(getSkillLabels()).toContain('Down · Mastered · 1 session · yesterday');
  });

  test('is renamed on its screen and its sessions', async () => {
    await openSkill(/^Down/);

    await renameSkill(' Lie down ');

    expect(getHeading('Lie down')).toBeVisible();
    expect(getEntryLabels()).toEqual(['Lie down · 9:00 · 10 clicks · 5:00']);
  });

  test('renamed onto an existing name is merged after a confirmation', async () => {
    await openSkill(/^Down/);

    await renameSkill('SIT');
    expect(screen.getByText('Merge with “Sit”?')).toBeVisible();
    await pressButton('Merge');

    expect(getSkillLabels()).toEqual([
      'Sit · Learning · 3 sessions · yesterday · Recent ratings: 2, 4',
    ]);
  });

  test('is deleted after a confirmation, and its sessions stay', async () => {
    await openSkill(/^Down/);

    await pressButton('Delete skill');
    await pressButton('Delete');

    expect(getSkillLabels()).toEqual([expect.stringMatching(/^Sit/)]);
    await pressButton('Back');
    await openTab('History');
    expect(getEntryLabels()[0]).toBe('Session · 9:00 · 10 clicks · 5:00');
  });
});
