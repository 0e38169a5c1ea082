import { changeSkillStage, mergeSkillStages } from '@/lib/dogs/skillStages';
import { START_TIME_MS } from '@/test/fakes/fakeClock';
import { createSkill, getDaysAgoIso } from '@/test/support/records';

const masteredLastWeek = createSkill({ stage: 'mastered', masteredAt: getDaysAgoIso(7) });

test('a mastery date from an earlier day survives a visit to another stage', () => {
  const practising = changeSkillStage(masteredLastWeek, 'practising', START_TIME_MS);

  expect(changeSkillStage(practising, 'mastered', START_TIME_MS)).toEqual(masteredLastWeek);
});

test('leaving Mastered on the same day clears its date', () => {
  const mastered = changeSkillStage(createSkill(), 'mastered', START_TIME_MS);

  expect(changeSkillStage(mastered, 'learning', START_TIME_MS).masteredAt).toBeUndefined();
});

test.each([
  ['source', createSkill(), masteredLastWeek],
  ['target', masteredLastWeek, createSkill({ stage: 'practising' })],
])('a merge keeps the mastery of the %s', (_, target, source) => {
  expect(mergeSkillStages(target, source)).toMatchObject({
    id: target.id,
    stage: 'mastered',
    masteredAt: masteredLastWeek.masteredAt,
  });
});
