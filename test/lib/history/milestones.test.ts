import {
  getCountedMilestones,
  getFeaturedMilestones,
  getMasteryMilestones,
} from '@/lib/history/milestones';
import { getMilestoneStatus, getMilestoneTitle } from '@/lib/history/milestoneText';
import { createSkill, createWalk, getDaysAgoIso } from '@/test/support/records';
import { createTestLocale } from '@/test/support/testLocale';

import { createEntriesDaysAgo, createTestEntries, TODAY } from './helpers';

function findMilestone(entries, id, units = 'km') {
  return getCountedMilestones(entries, units, TODAY).find((milestone) => milestone.id === id);
}

function createWalkEntries(distanceM) {
  return createTestEntries({ walks: [createWalk({ distanceM })] });
}

test('a dog with no entry has every milestone ahead', () => {
  const milestones = getCountedMilestones([], 'km', TODAY);

  expect(milestones.every(({ reachedDay }) => reachedDay === undefined)).toBe(true);
  expect(milestones.map((milestone) => getMilestoneTitle(milestone, createTestLocale()))).toEqual([
    ...['First session', '10 sessions', '50 sessions', '100 sessions', '500 sessions'],
    ...['100 clicks', '1,000 clicks', '10,000 clicks'],
    ...['3-day streak', '7-day streak', '14-day streak', '30-day streak', '100-day streak'],
    ...['First walk', '10 km', '100 km', '1,000 km'],
  ]);
});

test('a milestone is dated on the day that reached it', () => {
  const entries = createEntriesDaysAgo([1, 5, 9], { clickCount: 50 });

  expect(findMilestone(entries, 'clicks-100').reachedDay).toBe(TODAY - 5);
  expect(findMilestone(entries, 'clicks-1000').progress).toBe(150);
});

test('a broken streak stays reached, and the next target counts the open run', () => {
  const entries = createEntriesDaysAgo([1, 2, 10, 11, 12, 13]);

  expect(findMilestone(entries, 'streak-3').reachedDay).toBe(TODAY - 11);
  expect(findMilestone(entries, 'streak-7').progress).toBe(2);
});

test.each([
  [10_000, 'km', TODAY],
  [10_000, 'mi', undefined],
  [10 * 1609.344, 'mi', TODAY],
])('%d m against 10 %s', (distanceM, units, expectedDay) => {
  expect(findMilestone(createWalkEntries(distanceM), 'distance-10', units).reachedDay).toBe(
    expectedDay,
  );
});

test.each([
  [9700, '0.3 km to go'],
  [9980, '0.1 km to go'],
  [10_000, '17 Jun'],
])('after %i m, the 10 km milestone reads %j', (distanceM, expected) => {
  const milestone = findMilestone(createWalkEntries(distanceM), 'distance-10');

  expect(getMilestoneStatus(milestone, TODAY, createTestLocale())).toBe(expected);
});

test('only a mastered skill is a milestone', () => {
  const skills = [
    createSkill({ stage: 'mastered', masteredAt: getDaysAgoIso(3) }),
    createSkill({ name: 'Stay', stage: 'practising' }),
  ];

  expect(getMasteryMilestones(skills)).toMatchObject([{ skillName: 'Sit', reachedDay: TODAY - 3 }]);
});

test('the featured milestones are the latest reached and the closest upcoming', () => {
  const entries = createEntriesDaysAgo([0, 1, 2], { clickCount: 50 });

  const featured = getFeaturedMilestones(getCountedMilestones(entries, 'km', TODAY), 3);

  expect(featured.map(({ id }) => id)).toEqual(['streak-3', 'clicks-100', 'streak-7']);
});
