import { createStore } from 'zustand/vanilla';

import type { Milestone } from '@/lib/history/milestones';
import type { TranslationKey } from '@/lib/i18n/translate';

export interface Celebration {
  dogId: string;
  milestone: Milestone;
}

export type Toast =
  | { type: 'success' | 'error'; messageKey: TranslationKey }
  | { type: 'celebration'; celebrations: Celebration[] };

interface NoticeState {
  toast: Toast | null;
  /** True from the moment a stored value is quarantined until the user dismisses the notice. */
  hasQuarantineNotice: boolean;
  showToast(toast: Toast): void;
  dismissToast(): void;
  setQuarantineNotice(isShown: boolean): void;
}

export function createNoticeStore() {
  return createStore<NoticeState>((set) => ({
    toast: null,
    hasQuarantineNotice: false,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
    setQuarantineNotice: (isShown) => set({ hasQuarantineNotice: isShown }),
  }));
}
