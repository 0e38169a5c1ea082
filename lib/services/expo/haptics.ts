import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsService } from '../haptics';

export function createHapticsService(): HapticsService {
  return {
    playClickFeedback() {
      // The click has already sounded, and the user cannot act on a vibrator failure.
      impactAsync(ImpactFeedbackStyle.Rigid).catch(() => undefined);
    },
  };
}
