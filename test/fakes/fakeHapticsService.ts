import type { HapticsService } from '@/lib/services/haptics';

export interface FakeHapticsService extends HapticsService {
  feedbackCount: number;
}

export function createFakeHapticsService(): FakeHapticsService {
  const service: FakeHapticsService = {
    feedbackCount: 0,
    playClickFeedback() {
      service.feedbackCount += 1;
    },
  };
  return service;
}
