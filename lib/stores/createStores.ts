import type { Services } from '@/lib/services/services';

import { createAppStore } from './appStore';
import { createBackupStore } from './backupStore';
import { createClickerStore } from './clickerStore';
import { createDataStores } from './dataStores';
import { createDogActions } from './dogActions';
import { createEntryActions } from './entryActions';
import { createHistoryFilterStore } from './historyFilterStore';
import { createLocationAccessStore } from './locationAccessStore';
import { createPlayerStore } from './playerStore';
import { createPreviewStore } from './previewStore';
import { createRestoreStore } from './restoreStore';
import { createSkillActions } from './skillActions';
import { createWalkStore } from './walkStore';

export type Stores = ReturnType<typeof createStores>;

/** Creates the stores outside React, so that a walk goes on with no screen mounted. */
export function createStores(services: Services) {
  const dataStores = createDataStores(services);
  const entryActions = createEntryActions(dataStores);
  const playerStore = createPlayerStore(dataStores);
  const locationAccessStore = createLocationAccessStore(dataStores);
  const clickerStore = createClickerStore({ ...dataStores, entryActions, playerStore });
  const walkStore = createWalkStore({ ...dataStores, entryActions, locationAccessStore });
  const activityStores = { ...dataStores, clickerStore, walkStore };

  services.system.addForegroundListener((isForeground) => {
    if (!isForeground) return;
    dataStores.todayStore.getState().refreshToday();
    clickerStore.getState().endSessionIfIdle();
    void locationAccessStore.getState().refreshAccess();
  });

  return {
    ...activityStores,
    playerStore,
    locationAccessStore,
    appStore: createAppStore(activityStores),
    backupStore: createBackupStore(dataStores),
    historyFilterStore: createHistoryFilterStore(dataStores),
    previewStore: createPreviewStore(dataStores),
    restoreStore: createRestoreStore(dataStores),
    dogActions: createDogActions(activityStores),
    entryActions,
    skillActions: createSkillActions(activityStores),
  };
}
