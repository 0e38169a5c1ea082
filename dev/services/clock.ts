import type { Clock } from '@/lib/services/clock';

import { deviceSettingsStore } from '../simulatedDevice';

export const clock: Clock = {
  getNowMs: () => Date.now() + deviceSettingsStore.getState().clockOffsetMs,
};

export function advanceClock(durationMs: number): void {
  deviceSettingsStore.setState((state) => ({ clockOffsetMs: state.clockOffsetMs + durationMs }));
}
