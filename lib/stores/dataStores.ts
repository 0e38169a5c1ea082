import { createRepository } from '@/lib/db/repository';
import type { Services } from '@/lib/services/services';

import { createDogStore } from './dogStore';
import { createHistoryStore } from './historyStore';
import { createNoticeStore } from './noticeStore';
import { createSettingsStore } from './settingsStore';
import { createSkillStore } from './skillStore';
import { createTodayStore } from './todayStore';

/** The stores that mirror storage, which the feature stores and actions build on. */
export type DataStores = ReturnType<typeof createDataStores>;

export function createDataStores(services: Services) {
  const noticeStore = createNoticeStore();
  const repository = createRepository(services, () =>
    noticeStore.getState().setQuarantineNotice(true),
  );
  const context = { services, repository };
  const todayStore = createTodayStore(context);
  const dogStore = createDogStore(context);
  return {
    ...context,
    noticeStore,
    todayStore,
    dogStore,
    settingsStore: createSettingsStore(context),
    skillStore: createSkillStore(context),
    historyStore: createHistoryStore({ ...context, dogStore, todayStore }),
  };
}
