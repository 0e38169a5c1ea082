import { createStore } from 'zustand/vanilla';

import { completeSession, isSessionIdle } from '@/lib/clicker/session';
import type { SessionDraft } from '@/lib/db/schema';
import { getActiveDog } from '@/lib/dogs/activeDog';
import { ignoreError } from '@/utils/ignoreError';

import type { DataStores } from './dataStores';
import type { EntryActions } from './entryActions';
import type { PlayerStore } from './playerStore';

export interface SessionSummary {
  endedAtMs: number;
  /** An auto-ended session can only be saved or discarded. */
  isAutoEnded: boolean;
  /** The dog that becomes active once the session is saved or discarded. */
  nextDogId?: string;
}

interface ClickerState {
  /** Exists from the first click, and never has a click count of 0. */
  draft: SessionDraft | null;
  selectedSkillId: string | undefined;
  /** Not null while the summary sheet is due. */
  summary: SessionSummary | null;
  hydrate(draft: SessionDraft | null): void;
  /** The touch-down handler. Returns whether a sound was played. */
  registerClick(): boolean;
  undoClick(): void;
  selectSkill(skillId: string | undefined): void;
  updateReview(review: Pick<SessionDraft, 'rating' | 'note'>): void;
  endSession(): void;
  endSessionIfIdle(): void;
  continueSession(): void;
  saveSession(): Promise<void>;
  discardSession(): Promise<void>;
  /** During a session, opens its summary first, so that clicks never move to another dog. */
  switchDog(dogId: string): Promise<void>;
}

export type ClickerStore = ReturnType<typeof createClickerStore>;

export function createClickerStore(
  stores: DataStores & { playerStore: PlayerStore; entryActions: EntryActions },
) {
  const { services, repository, dogStore, settingsStore, skillStore, playerStore } = stores;
  /** The draft before each click, so that undo also restores the last click's time and sound. */
  let undoStack: SessionDraft[] = [];

  function getOwnSkillId(dogId: string, skillId: string | undefined): string | undefined {
    const { skills } = skillStore.getState();
    return skills.find((skill) => skill.id === skillId && skill.dogId === dogId)?.id;
  }

  return createStore<ClickerState>((set, get) => {
    function setDraft(draft: SessionDraft | null) {
      set({ draft });
      // The draft only guards against a killed process. Save reports a storage failure.
      repository.sessionDraft.save(draft).catch(ignoreError);
    }

    function createDraft(now: string, soundId: string): SessionDraft | null {
      const { activeDogId } = settingsStore.getState().settings;
      const dog = getActiveDog(dogStore.getState().dogs, activeDogId);
      if (!dog) return null;
      return {
        id: services.random.createUuid(),
        dogId: dog.id,
        skillId: getOwnSkillId(dog.id, get().selectedSkillId),
        soundId,
        startedAt: now,
        lastClickAt: now,
        clickCount: 1,
      };
    }

    function countClick(soundId: string) {
      get().endSessionIfIdle();
      const { draft, summary } = get();
      if (summary) return;
      const now = new Date(services.clock.getNowMs()).toISOString();
      if (draft) {
        undoStack.push(draft);
        setDraft({ ...draft, soundId, lastClickAt: now, clickCount: draft.clickCount + 1 });
      } else {
        setDraft(createDraft(now, soundId));
      }
    }

    function openSummary(nextDogId?: string) {
      get().endSessionIfIdle();
      const { draft, summary } = get();
      if (!draft) return;
      const endedAtMs = summary?.endedAtMs ?? services.clock.getNowMs();
      if (!summary) setDraft({ ...draft, endedAt: new Date(endedAtMs).toISOString() });
      set({ summary: { isAutoEnded: false, ...summary, endedAtMs, nextDogId } });
    }

    async function closeSession() {
      const nextDogId = get().summary?.nextDogId;
      undoStack = [];
      set({ draft: null, summary: null });
      // The session itself is done, and the header shows which dog is still active.
      if (nextDogId) await get().switchDog(nextDogId).catch(ignoreError);
    }

    return {
      draft: null,
      selectedSkillId: undefined,
      summary: null,

      hydrate(draft) {
        undoStack = [];
        const summary = draft?.endedAt
          ? { endedAtMs: Date.parse(draft.endedAt), isAutoEnded: false }
          : null;
        set({ draft, selectedSkillId: draft?.skillId, summary });
        get().endSessionIfIdle();
      },

      registerClick() {
        const soundId = playerStore.getState().playSound();
        if (soundId === null) return false;
        if (settingsStore.getState().settings.haptics) services.haptics.playClickFeedback();
        countClick(soundId);
        return true;
      },

      undoClick() {
        const { draft, summary } = get();
        if (!draft || summary) return;
        const { lastClickAt, soundId } = undoStack.pop() ?? draft;
        const clickCount = draft.clickCount - 1;
        setDraft(clickCount > 0 ? { ...draft, lastClickAt, soundId, clickCount } : null);
      },

      selectSkill(skillId) {
        const { draft } = get();
        set({ selectedSkillId: skillId });
        if (draft) setDraft({ ...draft, skillId });
      },

      updateReview(review) {
        const { draft } = get();
        if (draft) setDraft({ ...draft, ...review });
      },

      endSession: () => openSummary(),

      endSessionIfIdle() {
        const { draft, summary } = get();
        if (!draft || summary || !isSessionIdle(draft, services.clock.getNowMs())) return;
        set({ summary: { endedAtMs: Date.parse(draft.lastClickAt), isAutoEnded: true } });
      },

      continueSession() {
        const { draft, summary } = get();
        if (!draft || !summary || summary.isAutoEnded) return;
        setDraft({ ...draft, endedAt: undefined });
        set({ summary: null });
      },

      async saveSession() {
        const { draft, summary } = get();
        if (!draft || !summary) return;
        const skillId = getOwnSkillId(draft.dogId, draft.skillId);
        const session = completeSession({ ...draft, skillId }, summary.endedAtMs);
        await stores.entryActions.addRecords({ sessions: [session] });
        // Start-up removes a draft whose session is stored.
        await repository.sessionDraft.save(null).catch(ignoreError);
        await closeSession();
      },

      async discardSession() {
        await repository.sessionDraft.save(null);
        await closeSession();
      },

      async switchDog(dogId) {
        const { draft } = get();
        if (draft && draft.dogId !== dogId) openSummary(dogId);
        else await settingsStore.getState().updateSettings({ activeDogId: dogId });
      },
    };
  });
}
