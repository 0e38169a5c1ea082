import { NewerStorageFormatError } from '@/lib/db/database';
import { createRepository } from '@/lib/db/repository';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createDataset, createDog, createSession, createWalk } from '@/test/support/records';

const MANIFEST_KEY = 'clickwag:manifest';
const DOGS_KEY = 'clickwag:g1:dogs';
const MARCH = '2026-03-10T09:00:00.000Z';
const APRIL = '2026-04-10T09:00:00.000Z';

async function openRepository(services = createFakeServices()) {
  const onQuarantine = jest.fn();
  const repository = createRepository(services, onQuarantine);
  const startupData = await repository.loadStartupData();
  return { repository, services, storage: services.storage, onQuarantine, startupData };
}

function getQuarantinedTexts(storage) {
  return [...storage.values].filter(([key]) => key.includes('quarantine')).map(([, text]) => text);
}

describe('keys', () => {
  test('the first start writes only the manifest', async () => {
    const { storage } = await openRepository();

    expect([...storage.values]).toEqual([[MANIFEST_KEY, '{"formatVersion":1,"generation":1}']]);
  });

  test('shards sessions and walks by UTC month', async () => {
    const { repository, storage } = await openRepository();

    await repository.sessions.upsert([createSession({ startedAt: '2026-04-01T01:00:00+02:00' })]);
    await repository.walks.upsert([createWalk({ startedAt: APRIL })]);

    expect([...storage.values.keys()]).toEqual([
      MANIFEST_KEY,
      'clickwag:g1:sessions:2026-03',
      'clickwag:g1:walks:2026-04',
    ]);
  });

  test('removes a shard with its last row', async () => {
    const { repository, storage } = await openRepository();
    const session = createSession();
    await repository.sessions.upsert([session]);

    await repository.sessions.remove([session]);

    expect([...storage.values.keys()]).toEqual([MANIFEST_KEY]);
  });
});

describe('writes', () => {
  test('a save rewrites only its own month', async () => {
    const { repository, storage } = await openRepository();
    await repository.sessions.upsert([createSession({ startedAt: MARCH })]);
    const session = createSession({ startedAt: APRIL });
    storage.writeLog.length = 0;

    await repository.sessions.upsert([session]);

    expect(storage.writeLog.map(({ value }) => JSON.parse(value))).toEqual([[session]]);
  });

  test('saving an id twice keeps one row', async () => {
    const { repository } = await openRepository();
    const session = createSession();

    await repository.sessions.upsert([session]);
    await repository.sessions.upsert([{ ...session, rating: 4 }]);

    expect(await repository.sessions.loadAll()).toEqual([{ ...session, rating: 4 }]);
  });

  test('concurrent saves to one shard keep every row', async () => {
    const { repository } = await openRepository();
    const sessions = [createSession(), createSession(), createSession()];

    await Promise.all(sessions.map((session) => repository.sessions.upsert([session])));

    expect(await repository.sessions.loadAll()).toEqual(sessions);
  });

  test('rejects a session with 0 clicks', async () => {
    const { repository } = await openRepository();

    await expect(repository.sessions.upsert([createSession({ clickCount: 0 })])).rejects.toThrow();

    expect(await repository.sessions.loadAll()).toEqual([]);
  });

  test('reverts a write that takes effect and then rejects', async () => {
    const { repository, storage } = await openRepository();
    await repository.dogs.upsert([createDog()]);
    storage.failWrites({ isApplied: true });

    await expect(repository.dogs.remove([createDog()])).rejects.toThrow('write failure');

    expect(await repository.dogs.loadAll()).toEqual([createDog()]);
  });

  test('rejects a save that would make its month too large to read back', async () => {
    const { repository } = await openRepository();
    const walk = createWalk();
    await repository.walks.upsert([walk]);

    const oversizedWalk = createWalk({ note: '€'.repeat(700_000) });
    await expect(repository.walks.upsert([oversizedWalk])).rejects.toThrow('exceeds');

    expect(await repository.walks.loadAll()).toEqual([walk]);
  });
});

describe('reads', () => {
  test('a failed read rejects instead of returning an empty value', async () => {
    const { repository, storage } = await openRepository();
    await repository.dogs.upsert([createDog()]);
    storage.failReads({ nth: 2 });

    await expect(repository.dogs.loadAll()).rejects.toThrow('read failure');
  });

  test('a save whose read fails leaves the stored rows alone', async () => {
    const { repository, storage } = await openRepository();
    await repository.dogs.upsert([createDog()]);
    storage.failReads({ count: 1 });

    await expect(repository.dogs.upsert([createDog({ name: 'Milo' })])).rejects.toThrow();

    expect(await repository.dogs.loadAll()).toEqual([createDog()]);
  });

  test('refuses a newer format version without a write', async () => {
    const services = createFakeServices();
    services.storage.values.set(MANIFEST_KEY, '{"formatVersion":2,"layout":"other"}');
    const repository = createRepository(services, jest.fn());

    await expect(repository.loadStartupData()).rejects.toThrow(NewerStorageFormatError);
    await expect(repository.replaceDataset(null)).rejects.toThrow('not open');

    expect(services.storage.writeLog).toEqual([]);
  });
});

describe('quarantine', () => {
  const textWithInvalidRow = JSON.stringify([createDog(), { id: 'invalid' }]);

  test('loads the valid rows, keeps a copy of the value and reports it', async () => {
    const { repository, storage, onQuarantine } = await openRepository();
    storage.values.set(DOGS_KEY, textWithInvalidRow);

    expect(await repository.dogs.loadAll()).toEqual([createDog()]);

    expect(getQuarantinedTexts(storage)).toEqual([textWithInvalidRow]);
    expect(onQuarantine).toHaveBeenCalledTimes(1);
  });

  test('does not quarantine the same value at the next start', async () => {
    const { repository, services, storage } = await openRepository();
    storage.values.set(DOGS_KEY, textWithInvalidRow);
    await repository.dogs.loadAll();

    const { onQuarantine } = await openRepository(services);

    expect(onQuarantine).not.toHaveBeenCalled();
  });

  test.each(['', '[{"id":', 'null', '{}'])('a save goes on over the value %j', async (text) => {
    const { repository, storage } = await openRepository();
    storage.values.set(DOGS_KEY, text);

    await repository.dogs.upsert([createDog()]);

    expect(await repository.dogs.loadAll()).toEqual([createDog()]);
    expect(getQuarantinedTexts(storage)).toEqual([text]);
  });

  test('leaves an invalid value untouched when its copy cannot be written', async () => {
    const { repository, storage } = await openRepository();
    storage.values.set(DOGS_KEY, textWithInvalidRow);
    storage.failWrites({ count: 1 });

    await expect(repository.dogs.loadAll()).rejects.toThrow('write failure');

    expect(storage.values.get(DOGS_KEY)).toBe(textWithInvalidRow);
  });

  test('finds the data again when the manifest is invalid', async () => {
    const { repository, services, storage } = await openRepository();
    await repository.replaceDataset(createDataset());
    storage.values.set(MANIFEST_KEY, '{"formatVer');

    const { startupData } = await openRepository(services);

    expect(startupData.dogs).toEqual([createDog()]);
  });
});

describe('generations', () => {
  test('writes the new generation, then the manifest, and then deletes the old one', async () => {
    const { repository, storage } = await openRepository();
    await repository.dogs.upsert([createDog({ name: 'Milo' })]);
    storage.writeLog.length = 0;

    await repository.replaceDataset(createDataset());
    await repository.deleteOtherGenerations();

    expect(storage.writeLog).toEqual([
      { key: 'clickwag:g2:dogs', value: expect.any(String) },
      { key: 'clickwag:g2:settings', value: expect.any(String) },
      { key: MANIFEST_KEY, value: '{"formatVersion":1,"generation":2}' },
      { key: DOGS_KEY, value: null },
    ]);
  });

  test('a new generation inherits nothing from an interrupted one', async () => {
    const { repository, storage } = await openRepository();
    storage.failWrites({ nth: 2, count: 1 });
    await expect(repository.replaceDataset(createDataset())).rejects.toThrow();

    await repository.replaceDataset(null);

    expect(await repository.dogs.loadAll()).toEqual([]);
  });

  test('keeps the old generation when a month of the new one is too large', async () => {
    const { repository } = await openRepository();
    await repository.dogs.upsert([createDog()]);
    const walks = [createWalk({ note: 'a'.repeat(2_200_000) })];

    await expect(repository.replaceDataset(createDataset({ walks }))).rejects.toThrow('exceeds');

    expect(await repository.dogs.loadAll()).toEqual([createDog()]);
  });
});
