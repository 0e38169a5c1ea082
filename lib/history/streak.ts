import type { HistoryEntry } from './entries';

export interface Streak {
  /** Consecutive days counting back from today, so 0 until today has an entry. */
  currentDays: number;
  /** The run that ends today or yesterday, which an entry today keeps going. */
  openDays: number;
  bestDays: number;
}

export function getStreak(entries: readonly HistoryEntry[], today: number): Streak {
  const streak = { currentDays: 0, openDays: 0, bestDays: 0 };
  let runLastDay = today;
  let previousDay = Infinity;
  for (const { dayNumber } of entries) {
    // An entry can lie after today when the clock or the time zone has moved back.
    if (dayNumber > today || dayNumber >= previousDay) continue;
    if (dayNumber !== previousDay - 1) runLastDay = dayNumber;
    previousDay = dayNumber;

    const runDays = runLastDay - dayNumber + 1;
    if (runLastDay === today) streak.currentDays = runDays;
    if (runLastDay >= today - 1) streak.openDays = runDays;
    if (runDays > streak.bestDays) streak.bestDays = runDays;
  }
  return streak;
}
