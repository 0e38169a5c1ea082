import {
  createDataset,
  createDog,
  createSession,
  createSkill,
  createWalk,
  getDaysAgoIso,
} from '@/test/support/records';

const milo = createDog({ name: 'Milo' });
const sit = createSkill();

/** Every entry has a note of its own, which identifies it to the model. */
export const INITIAL_DATASET = createDataset({
  dogs: [createDog(), milo],
  skills: [sit],
  sessions: [0, 40, 80].map((dayCount) =>
    createSession({
      skillId: sit.id,
      startedAt: getDaysAgoIso(dayCount),
      note: `seed ${dayCount}`,
    }),
  ),
  walks: [createWalk({ dogId: milo.id, note: 'seed walk' })],
});

/** One fact for each dog, session and walk. `label` is a dog's name or an entry's note. */
export function getFacts({ dogs, sessions, walks }) {
  return [
    ...dogs.map(({ id, name }) => ({ kind: 'dog', dogId: id, label: name })),
    ...[...sessions, ...walks].map(({ dogId, note }) => ({ kind: 'entry', dogId, label: note })),
  ];
}

/** What the user has been told. A fact is optional once an action that deletes it has failed. */
export function createModel() {
  let labelCount = 0;
  const model = {
    facts: getFacts(INITIAL_DATASET),
    createLabel() {
      labelCount += 1;
      return `label ${labelCount}`;
    },
    addFacts(kind, dogIds, label) {
      model.facts.push(...dogIds.map((dogId) => ({ kind, dogId, label })));
    },
    removeFacts(isMatch) {
      model.facts = model.facts.filter((fact) => !isMatch(fact));
    },
    markOptional(isMatch) {
      model.facts = model.facts.map((fact) =>
        isMatch(fact) ? { ...fact, isOptional: true } : fact,
      );
    },
  };
  return model;
}
