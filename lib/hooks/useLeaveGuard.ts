import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

export interface LeaveGuard {
  /** True while a blocked navigation waits for the user's answer. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Runs `navigate` with no question, for use after a save or a delete. */
  leaveWithoutAsking(navigate: () => void): void;
}

/** Blocks leaving the screen, by any gesture or button, while `hasUnsavedWork` is true. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null);
  const disablePrevention = usePreventRemove(hasUnsavedWork && !isLeaving, setBlockedNavigation);

  return {
    isAsking: blockedNavigation !== null,
    confirmLeave() {
      setIsLeaving(true);
      blockedNavigation?.repeat();
    },
    cancelLeave: () => setBlockedNavigation(null),
    leaveWithoutAsking(navigate) {
      setIsLeaving(true);
      disablePrevention();
      navigate();
    },
  };
}
