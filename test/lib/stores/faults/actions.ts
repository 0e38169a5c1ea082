import { getWalkDogIds } from '@/lib/walk/activeWalk';
import { getDaysAgoIso } from '@/test/support/records';
import { getDataset } from '@/test/support/testStores';

import { getFacts, INITIAL_DATASET } from './model';

// Each action updates the model only after the stores have confirmed it. An action whose control
// the screens would not offer does nothing.

const SKILL_NAMES = ['Sit', 'sit', 'Stay', 'Spin'];

function pickItem(items, choice) {
  return items[choice % items.length];
}

function pickDogIds(app, choice) {
  const dogIds = getDataset(app).dogs.map(({ id }) => id);
  return dogIds.slice(choice % dogIds.length);
}

function getPastTimeRange(choice) {
  return { startedAt: new Date(getDaysAgoIso(1 + (choice % 90))), durationSec: 600 };
}

function getSessionEdit(dog, choice, note) {
  return { dogId: dog.id, skillName: pickItem(SKILL_NAMES, choice), rating: null, note };
}

/** Runs `action` with one row of the collection, unless the collection is empty. */
function withRow(collectionName, action) {
  return (context) => {
    const row = pickItem(getDataset(context.app)[collectionName], context.choice);
    return row && action(context, row);
  };
}

async function saveDog({ app, model }, dogId) {
  const name = model.createLabel();
  const photo = { jpegBase64: `photo of ${name}` };
  const values = { name, breed: '', birthDate: null, colour: 'sky', photo };
  await app.dogStore.getState().saveDog(dogId, values);
  model.removeFacts((fact) => fact.kind === 'dog' && fact.dogId === dogId);
  model.addFacts('dog', [dogId], name);
}

const dogActions = {
  addDog: (context) => saveDog(context, context.app.random.createUuid()),
  editDog: withRow('dogs', (context, dog) => saveDog(context, dog.id)),
  switchDog: withRow('dogs', ({ app }, dog) => app.clickerStore.getState().switchDog(dog.id)),
  deleteDog: withRow('dogs', async ({ app, model }, dog) => {
    const deleting = app.dogActions.deleteDog(dog);
    if (!getWalkDogIds(app.walkStore.getState().walk).includes(dog.id)) {
      model.markOptional((fact) => fact.kind === 'entry' && fact.dogId === dog.id);
    }
    await deleting;
    model.removeFacts((fact) => fact.dogId === dog.id);
  }),
  renameSkill: withRow('skills', ({ app, choice }, skill) =>
    app.skillActions.renameSkill(skill, pickItem(SKILL_NAMES, choice)),
  ),
  deleteSkill: withRow('skills', ({ app }, skill) => app.skillActions.deleteSkill(skill)),
};

const clickerActions = {
  registerClick: ({ app }) => app.clickerStore.getState().registerClick(),
  undoClick: ({ app }) => app.clickerStore.getState().undoClick(),
  selectSkill: withRow('skills', ({ app }, { id }) => app.clickerStore.getState().selectSkill(id)),
  continueSession: ({ app }) => app.clickerStore.getState().continueSession(),
  discardSession: ({ app }) => app.clickerStore.getState().discardSession(),
  async saveSession({ app, model }) {
    const { draft, endSession, updateReview, saveSession } = app.clickerStore.getState();
    if (!draft) return;
    const note = model.createLabel();
    endSession();
    updateReview({ note });
    await saveSession();
    model.addFacts('entry', [draft.dogId], note);
  },
};

const walkActions = {
  startWalk: withRow('dogs', ({ app, choice }) =>
    app.walkStore.getState().startWalk(pickDogIds(app, choice)),
  ),
  simulateMovement: ({ app }) => app.location.simulateMovement({ distanceM: 10, durationSec: 6 }),
  pauseWalk: ({ app }) => app.walkStore.getState().pauseWalk(),
  resumeWalk: ({ app }) => app.walkStore.getState().resumeWalk(),
  finishWalk: ({ app }) => app.walkStore.getState().finishWalk(),
  discardWalk: ({ app }) => app.walkStore.getState().discardWalk(),
  async saveWalk({ app, model }) {
    const { walk, finishWalk, setNote, saveWalk } = app.walkStore.getState();
    const note = model.createLabel();
    await finishWalk();
    setNote(note);
    await saveWalk();
    model.addFacts('entry', getWalkDogIds(walk), note);
  },
  failNextStart: ({ app }) => app.location.failNextStart(),
  failNextStop: ({ app }) => app.location.failNextStop(),
};

const entryActions = {
  addPastSession: withRow('dogs', async ({ app, model, choice }, dog) => {
    const edit = getSessionEdit(dog, choice, model.createLabel());
    await app.entryActions.addPastSession({ ...edit, ...getPastTimeRange(choice), clickCount: 5 });
    model.addFacts('entry', [dog.id], edit.note);
  }),
  addPastWalk: withRow('dogs', async ({ app, model, choice }) => {
    const values = { dogIds: pickDogIds(app, choice), distance: 1, note: model.createLabel() };
    await app.entryActions.addPastWalk({ ...values, ...getPastTimeRange(choice) });
    model.addFacts('entry', values.dogIds, values.note);
  }),
  moveSession: withRow('sessions', async ({ app, model, choice }, session) => {
    const dog = pickItem(getDataset(app).dogs, choice);
    await app.entryActions.editSession(session, getSessionEdit(dog, choice, session.note));
    model.removeFacts((fact) => fact.label === session.note);
    model.addFacts('entry', [dog.id], session.note);
  }),
  deleteSession: withRow('sessions', async ({ app, model }, session) => {
    await app.entryActions.deleteSession(session);
    model.removeFacts((fact) => fact.label === session.note);
  }),
  deleteWalk: withRow('walks', async ({ app, model }, walk) => {
    await app.entryActions.deleteWalk(walk);
    model.removeFacts((fact) => fact.label === walk.note);
  }),
};

const appActions = {
  async returnAfterOneHour({ app }) {
    app.system.setForeground(false);
    await app.clock.advanceTime(3_600_000);
    app.system.setForeground(true);
  },
  async restoreData({ app, model }) {
    const photos = { [INITIAL_DATASET.dogs[0].id]: 'restored photo' };
    await app.appStore.getState().restoreData({ dataset: INITIAL_DATASET, photos });
    model.facts = getFacts(INITIAL_DATASET);
  },
  async deleteAllData({ app, model }) {
    await app.appStore.getState().deleteAllData();
    model.facts = [];
  },
};

export const ACTIONS = {
  ...dogActions,
  ...clickerActions,
  ...walkActions,
  ...entryActions,
  ...appActions,
};
