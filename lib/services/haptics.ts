export interface HapticsService {
  /** Returns at once and never throws. */
  playClickFeedback(): void;
}
