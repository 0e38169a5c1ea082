import { useEffect, useId } from 'react';

import { useStores } from './useStores';

export function useKeepAwake(isEnabled: boolean): void {
  const { system } = useStores().services;
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    system.setKeepAwake(tag, true);
    return () => system.setKeepAwake(tag, false);
  }, [system, tag, isEnabled]);
}
