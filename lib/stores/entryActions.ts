import type { TrainingSession, Walk } from '@/lib/db/schema';
import { filterByDog, getWalkGroup, type HistoryRecords } from '@/lib/history/entries';
import {
  normalizeNote,
  type PastSession,
  type SessionEdit,
  type WalkFormValues,
} from '@/lib/history/entryForms';
import { getCountedMilestones, getNewlyReached } from '@/lib/history/milestones';
import { getSoundChoice } from '@/lib/sounds/soundChoice';
import { correctWalk, createWalkRecords, type WalkFigures } from '@/lib/walk/walkRecords';
import { METRES_PER_UNIT } from '@/utils/formatDistance';

import type { DataStores } from './dataStores';

export type EntryActions = ReturnType<typeof createEntryActions>;

/** Adding, correcting and deleting sessions and walks. */
export function createEntryActions(stores: DataStores) {
  const { services, dogStore, historyStore, noticeStore, settingsStore, skillStore, todayStore } =
    stores;

  function getMilestones(dogId: string) {
    return getCountedMilestones(
      filterByDog(historyStore.getState().entries, dogId),
      settingsStore.getState().settings.units,
      todayStore.getState().today,
    );
  }

  /** Saves new records, then confirms the save or celebrates the milestones that it reaches. */
  async function addRecords(records: Partial<HistoryRecords>) {
    const { sessions = [], walks = [] } = records;
    todayStore.getState().refreshToday();
    const dogIds = [...sessions, ...walks].map((record) => record.dogId);
    // Without the whole history, every milestone would look new.
    const canCelebrate = historyStore.getState().status === 'ready';
    const before = dogIds.map((dogId) => ({ dogId, milestones: getMilestones(dogId) }));

    await historyStore.getState().saveRecords(records);

    const celebrations = before.flatMap(({ dogId, milestones }) =>
      getNewlyReached(milestones, getMilestones(dogId)).map((milestone) => ({ dogId, milestone })),
    );
    const { showToast } = noticeStore.getState();
    if (canCelebrate && celebrations.length > 0) showToast({ type: 'celebration', celebrations });
    else showToast({ type: 'success', messageKey: walks[0] ? 'walk.saved' : 'clicker.saved' });
  }

  async function saveChanges(records: Partial<HistoryRecords>) {
    await historyStore.getState().saveRecords(records);
    noticeStore.getState().showToast({ type: 'success', messageKey: 'entry.changesSaved' });
  }

  async function resolveSessionEdit({ dogId, skillName, rating, note }: SessionEdit) {
    const skill = skillName
      ? await skillStore.getState().findOrCreateSkill(dogId, skillName)
      : undefined;
    return { dogId, skillId: skill?.id, rating: rating ?? undefined, note: normalizeNote(note) };
  }

  async function loadWalkGroup(walk: Walk): Promise<Walk[]> {
    return getWalkGroup(await historyStore.getState().getAllEntries(), walk);
  }

  return {
    addRecords,

    async addPastSession(values: PastSession) {
      const dog = dogStore.getState().dogs.find(({ id }) => id === values.dogId);
      const session = {
        id: services.random.createUuid(),
        ...(await resolveSessionEdit(values)),
        soundId: getSoundChoice(settingsStore.getState().settings, dog).sound.id,
        ...getTimeRange(values),
        clickCount: values.clickCount,
      };
      await addRecords({ sessions: [session] });
    },

    async addPastWalk(values: WalkFormValues) {
      const { units } = settingsStore.getState().settings;
      const participants = values.dogIds.map((dogId) => ({
        id: services.random.createUuid(),
        dogId,
      }));
      const walks = createWalkRecords(participants, {
        ...getTimeRange(values),
        activeDurationSec: values.durationSec,
        distanceM: values.distance * METRES_PER_UNIT[units],
        note: values.note,
      });
      await addRecords({ walks });
    },

    async editSession(session: TrainingSession, edit: SessionEdit) {
      const editedSession = { ...session, ...(await resolveSessionEdit(edit)) };
      await saveChanges({ sessions: [editedSession] });
    },

    /** Also edits the records of the other dogs on the walk. */
    async editWalk(walk: Walk, figures: WalkFigures) {
      const walks = (await loadWalkGroup(walk)).map((member) => correctWalk(member, figures));
      await saveChanges({ walks });
    },

    deleteSession: (session: TrainingSession) =>
      historyStore.getState().deleteRecords({ sessions: [session] }),

    /** Also deletes the records of the other dogs on the walk. */
    async deleteWalk(walk: Walk) {
      await historyStore.getState().deleteRecords({ walks: await loadWalkGroup(walk) });
    },
  };
}

function getTimeRange({ startedAt, durationSec }: { startedAt: Date; durationSec: number }) {
  return {
    startedAt: startedAt.toISOString(),
    endedAt: new Date(startedAt.getTime() + durationSec * 1000).toISOString(),
  };
}
