import { getSkillProgress } from '@/lib/history/skillProgress';
import { createSession, createSkill, getDaysAgoIso } from '@/test/support/records';

import { createEntriesDaysAgo, createTestEntries, TODAY } from './helpers';

const sit = createSkill();

test('shows the count, the last day and the six latest ratings, oldest first', () => {
  const sessions = [5, undefined, 4, 4, 3, 2, 2, 1].map((rating, index) =>
    createSession({ skillId: sit.id, rating, startedAt: getDaysAgoIso(index + 1) }),
  );

  expect(getSkillProgress([sit], createTestEntries({ sessions }))).toMatchObject([
    { sessionCount: 8, lastPractisedDay: TODAY - 1, recentRatings: [2, 2, 3, 4, 4, 5] },
  ]);
});

test('orders skills by their latest session, or by their creation', () => {
  const stay = createSkill({ name: 'Stay' });
  const spin = createSkill({ name: 'Spin', createdAt: getDaysAgoIso(0) });

  const entries = createEntriesDaysAgo([2], { skillId: stay.id });

  const progress = getSkillProgress([sit, stay, spin], entries);

  expect(progress.map(({ skill }) => skill.name)).toEqual(['Spin', 'Stay', 'Sit']);
});
