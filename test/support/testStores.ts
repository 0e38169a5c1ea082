import type { Dataset } from '@/lib/db/schema';
import { createRepository } from '@/lib/db/repository';
import { getRecords } from '@/lib/history/entries';
import { createStores, type Stores } from '@/lib/stores/createStores';
import { flushPromises } from '@/test/fakes/fakeClock';
import {
  createFakeServices,
  createRestartedServices,
  type FakeServices,
} from '@/test/fakes/fakeServices';

import { createDataset, type DatasetOverrides } from './records';

/** The stores, and each fake service under its own name. */
export type TestStores = Stores & FakeServices & { services: FakeServices };

/** Stores `createDataset(overrides)` as the only generation, and clears the write log. */
export async function seedDataset(services: FakeServices, overrides?: DatasetOverrides) {
  const repository = createRepository(services, () => {
    throw new Error('seedDataset found an invalid value in storage');
  });
  await repository.loadStartupData();
  await repository.replaceDataset(createDataset(overrides));
  await repository.deleteOtherGenerations();
  services.storage.writeLog.length = 0;
}

/** Starts the app over whatever `services` has stored, and waits for the history and the sound. */
export async function loadStores(services = createFakeServices()): Promise<TestStores> {
  const stores = createStores(services);
  await stores.appStore.getState().loadData();
  await flushPromises();
  return { ...services, ...stores, services };
}

export async function startStores(
  overrides?: DatasetOverrides,
  services = createFakeServices(),
): Promise<TestStores> {
  await seedDataset(services, overrides);
  return loadStores(services);
}

/** Lets pending writes finish, clears the injected failures, and starts a new process. */
export async function restartStores({ services }: TestStores): Promise<TestStores> {
  await flushPromises();
  services.storage.clearFailures();
  services.photos.clearFailures();
  return loadStores(createRestartedServices(services));
}

/** The records that the screens would show. Sessions and walks are newest first. */
export function getDataset(stores: Stores): Dataset {
  return {
    dogs: stores.dogStore.getState().dogs,
    skills: stores.skillStore.getState().skills,
    ...getRecords(stores.historyStore.getState().entries),
    settings: stores.settingsStore.getState().settings,
  };
}
