import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isBackupDue } from '@/lib/history/backupReminder';
import { filterByDog, type HistoryEntry } from '@/lib/history/entries';
import {
  getCountedMilestones,
  getMasteryMilestones,
  type Milestone,
} from '@/lib/history/milestones';
import { getSkillProgress, type SkillProgress } from '@/lib/history/skillProgress';

import { useLocale, useSettings } from './useSettings';
import { useStores } from './useStores';

export function useToday(): number {
  return useStore(useStores().todayStore, (state) => state.today);
}

export function useHistoryStatus() {
  return useStore(useStores().historyStore, (state) => state.status);
}

export function useEntries(): HistoryEntry[] {
  return useStore(useStores().historyStore, (state) => state.entries);
}

export function useDogEntries(dogId: string): HistoryEntry[] {
  const entries = useEntries();
  return useMemo(() => filterByDog(entries, dogId), [entries, dogId]);
}

function useDogSkills(dogId: string) {
  const skills = useStore(useStores().skillStore, (state) => state.skills);
  return useMemo(() => skills.filter((skill) => skill.dogId === dogId), [skills, dogId]);
}

/** The dog's skills, most recently used first. */
export function useSkillProgress(dogId: string): SkillProgress[] {
  const skills = useDogSkills(dogId);
  const entries = useEntries();
  return useMemo(() => getSkillProgress(skills, entries), [skills, entries]);
}

export function useMilestones(dogId: string): Milestone[] {
  const skills = useDogSkills(dogId);
  const entries = useDogEntries(dogId);
  const { units } = useLocale();
  const today = useToday();
  return useMemo(
    () => [...getMasteryMilestones(skills), ...getCountedMilestones(entries, units, today)],
    [skills, entries, units, today],
  );
}

export function useIsBackupDue(): boolean {
  return isBackupDue(useEntries(), useSettings().lastBackupAt, useToday());
}

export function useHistoryFilter() {
  return useStore(useStores().historyFilterStore);
}
