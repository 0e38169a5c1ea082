import { createDog, createSession, createSkill, DOG_ID } from '@/test/support/records';
import { getDataset, restartStores, startStores } from '@/test/support/testStores';

const milo = createDog({ name: 'Milo' });
const sit = createSkill();
const stay = createSkill({ name: 'Stay' });

function startWithSkills() {
  const sessions = ['2026-03-10T09:00:00.000Z', '2026-02-10T09:00:00.000Z'].map((startedAt) =>
    createSession({ skillId: sit.id, startedAt }),
  );
  return startStores({ dogs: [createDog(), milo], skills: [sit, stay], sessions });
}

async function getStoredSkillIds(app) {
  return getDataset(await restartStores(app)).sessions.map((session) => session.skillId);
}

test.each([
  ['Sit', ' sit '],
  ['Sit', 'SIT'],
  ['\u0218ezi', 'S\u0326ezi'],
  ['Fuß', 'FUSS'],
  ['High five', 'high   five'],
])('%j and %j are one skill, even when added together', async (name, otherName) => {
  const app = await startStores();
  const { findOrCreateSkill } = app.skillStore.getState();

  await Promise.all([findOrCreateSkill(DOG_ID, name), findOrCreateSkill(DOG_ID, otherName)]);

  expect(getDataset(app).skills).toMatchObject([{ name }]);
});

test('each dog has its own skill of a name', async () => {
  const { skillStore } = await startWithSkills();

  const skill = await skillStore.getState().findOrCreateSkill(milo.id, 'Sit');

  expect(skill.dogId).toBe(milo.id);
});

test('a rename can change only the letter case', async () => {
  const app = await startWithSkills();

  await app.skillActions.renameSkill(sit, ' SIT ');

  expect(getDataset(app).skills).toEqual([{ ...sit, name: 'SIT' }, stay]);
});

test('a rename onto an existing name merges the sessions into that skill', async () => {
  const app = await startWithSkills();

  await app.skillActions.renameSkill(sit, 'stay');

  expect(getDataset(app).skills).toEqual([stay]);
  expect(await getStoredSkillIds(app)).toEqual([stay.id, stay.id]);
});

test('a merge moves the session in progress too', async () => {
  const { clickerStore, skillActions } = await startWithSkills();
  clickerStore.getState().selectSkill(sit.id);
  clickerStore.getState().registerClick();

  await skillActions.renameSkill(sit, 'Stay');

  expect(clickerStore.getState().draft.skillId).toBe(stay.id);
});

test('deleting a skill keeps its sessions', async () => {
  const app = await startWithSkills();

  await app.skillActions.deleteSkill(sit);

  expect(getDataset(app).skills).toEqual([stay]);
  expect(await getStoredSkillIds(app)).toEqual([undefined, undefined]);
});

test.each([1, 2, 3])('a failure at write %i of a delete keeps the skill', async (nth) => {
  const app = await startWithSkills();
  app.storage.failWrites({ nth });

  await expect(app.skillActions.deleteSkill(sit)).rejects.toThrow();

  expect(getDataset(await restartStores(app)).skills).toContainEqual(sit);
});

test('mastering a skill dates it and celebrates it', async () => {
  const app = await startWithSkills();

  await app.skillActions.setSkillStage(sit, 'mastered');

  expect(Date.parse(getDataset(app).skills[0].masteredAt)).toBe(app.clock.getNowMs());
  expect(app.noticeStore.getState().toast.celebrations).toMatchObject([
    { dogId: DOG_ID, milestone: { kind: 'mastery', skillName: 'Sit' } },
  ]);
});

test('leaving the mastered stage clears its date', async () => {
  const app = await startWithSkills();
  await app.skillActions.setSkillStage(sit, 'mastered');

  await app.skillActions.setSkillStage(getDataset(app).skills[0], 'practising');

  expect(getDataset(app).skills[0]).toEqual({ ...sit, stage: 'practising' });
});
