import { correctWalk, getPaceSecPerKm } from '@/lib/walk/walkRecords';
import { createWalk } from '@/test/support/records';

test.each([
  [49.9, undefined],
  [50, 600],
])('the pace of %d m in 30 s is %s', (distanceM, expected) => {
  expect(getPaceSecPerKm(30, distanceM)).toBe(expected);
});

describe('correcting a walk of 30 active minutes that ended at 9:40', () => {
  const walk = createWalk({
    startedAt: '2026-06-01T09:00:00.000Z',
    endedAt: '2026-06-01T09:40:00.000Z',
  });

  test.each([
    [20, '09:30'],
    [30, '09:40'],
    [35, '09:40'],
    [50, '09:50'],
  ])('to %i minutes ends it at %s', (minutes, expectedTime) => {
    const { endedAt } = correctWalk(walk, { activeDurationSec: minutes * 60, distanceM: 2000 });

    expect(endedAt).toBe(`2026-06-01T${expectedTime}:00.000Z`);
  });

  test('to under 50 m removes its pace', () => {
    const figures = { activeDurationSec: 1800, distanceM: 0 };

    expect(correctWalk(walk, figures).avgPaceSecPerKm).toBeUndefined();
  });
});
