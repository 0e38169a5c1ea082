import type { TranslationKey } from '@/lib/i18n/translate';

import { useStores } from './useStores';

/** For controls that act at once and have no place of their own for an error message. */
export function useFailureToast(messageKey: TranslationKey = 'errors.saveFailed') {
  const { noticeStore } = useStores();
  return function reportFailure(operation: Promise<unknown>): void {
    operation.catch(() => noticeStore.getState().showToast({ type: 'error', messageKey }));
  };
}
