import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { MAX_BACKUP_BYTES, readBackupArchive, writeBackupArchive } from '@/lib/backup/archive';
import { BackupError } from '@/lib/backup/backupError';
import { getBackupFileName } from '@/lib/backup/backupFile';
import { createFakeCipher } from '@/test/fakes/fakeCipher';
import { createBackupContent, UNKNOWN_ID } from '@/test/fixtures/backupContent';

import { createTestBackup, matchBackupError, openTestBackup } from './helpers';

const WRONG_PASSPHRASE = { code: 'wrongPassphrase', message: 'Wrong passphrase or damaged file' };

/** Logs each step only after a delay, so a step that is not awaited is logged after its work. */
function createEventLog() {
  const events = [];
  const cipher = createFakeCipher();
  for (const [methodName, method] of Object.entries(cipher)) {
    cipher[methodName] = (...parameters) => {
      events.push(`${methodName}()`);
      return method(...parameters);
    };
  }
  async function onStep(step) {
    await new Promise(setImmediate);
    events.push(step);
  }
  return { events, cipher, onStep };
}

describe('createBackupFile', () => {
  test('writes exactly meta.json and data.enc', async () => {
    expect(Object.keys(unzipSync(await createTestBackup()))).toEqual(['meta.json', 'data.enc']);
  });

  test.each(['salt', 'iv'])('uses a new %s each time', async (fieldName) => {
    const first = readBackupArchive(await createTestBackup());
    const second = readBackupArchive(await createTestBackup());

    expect(first.meta[fieldName]).not.toEqual(second.meta[fieldName]);
  });

  test('awaits each step before its work', async () => {
    const { events, cipher, onStep } = createEventLog();

    await createTestBackup({ cipher, onStep });

    expect(events).toEqual(['validating', 'derivingKey', 'deriveKey()', 'encrypting', 'encrypt()']);
  });

  test('rejects with the error that onStep throws', async () => {
    const cancellation = new Error('Cancelled');

    await expect(createTestBackup({ onStep: () => Promise.reject(cancellation) })).rejects.toBe(
      cancellation,
    );
  });

  test('rejects a passphrase of 7 characters', async () => {
    await expect(createTestBackup({ passphrase: 'walkies' })).rejects.toThrow('at least 8');
  });

  test('rejects content that a restore would refuse', async () => {
    const content = createBackupContent();
    content.dataset.walks[0].dogId = UNKNOWN_ID;

    await expect(createTestBackup({ content })).rejects.toThrow(
      matchBackupError('invalidData', 'walks[0].dogId'),
    );
  });

  test('rejects content above the size limit before deriving the key', async () => {
    const { events, cipher } = createEventLog();
    const content = createBackupContent();
    content.dataset.walks[0].note = 'x'.repeat(MAX_BACKUP_BYTES);

    await expect(createTestBackup({ content, cipher })).rejects.toThrow(
      matchBackupError('tooLarge'),
    );
    expect(events).toEqual([]);
  });
});

describe('openBackupFile', () => {
  test('returns the content that was backed up', async () => {
    expect(await openTestBackup(await createTestBackup())).toStrictEqual(createBackupContent());
  });

  test('returns any note unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (note) => {
        const content = createBackupContent();
        content.dataset.walks[0].note = note;

        const { dataset } = await openTestBackup(await createTestBackup({ content }));

        expect(dataset.walks[0].note).toBe(note);
      }),
    );
  });

  test('sets lastBackupAt from meta.json', async () => {
    const createdAt = '2026-06-01T12:00:00.000Z';

    const { dataset } = await openTestBackup(await createTestBackup({ createdAt }));

    expect(dataset.settings.lastBackupAt).toBe(createdAt);
  });

  test('awaits each step before its work', async () => {
    const { events, cipher, onStep } = createEventLog();

    await openTestBackup(await createTestBackup(), { cipher, onStep });

    expect(events).toEqual(['derivingKey', 'deriveKey()', 'decrypting', 'decrypt()', 'validating']);
  });

  test.each(['derivingKey', 'decrypting', 'validating'])(
    'rejects with the error that onStep throws at %s',
    async (cancelledStep) => {
      const cancellation = new Error('Cancelled');
      function onStep(step) {
        if (step === cancelledStep) throw cancellation;
      }

      await expect(openTestBackup(await createTestBackup(), { onStep })).rejects.toBe(cancellation);
    },
  );

  test.each(['wrongpass1', 'Walkies123', 'walkies123 ', ''])(
    'rejects the wrong passphrase %p',
    async (passphrase) => {
      const bytes = await createTestBackup();

      await expect(openTestBackup(bytes, { passphrase })).rejects.toMatchObject(WRONG_PASSPHRASE);
    },
  );

  test('rejects altered ciphertext', async () => {
    const archive = readBackupArchive(await createTestBackup());
    archive.ciphertext[0] ^= 1;

    await expect(openTestBackup(writeBackupArchive(archive))).rejects.toMatchObject(
      WRONG_PASSPHRASE,
    );
  });
});

describe.each([
  ['stored', 0],
  ['compressed', 9],
])('a damaged %s backup', (_description, level) => {
  let bytes;

  beforeAll(async () => {
    bytes = zipSync(unzipSync(await createTestBackup()), { level });
  });

  test('gives a BackupError when truncated at any length', async () => {
    // The last two bytes are the length of the zip comment, which no reader needs.
    for (let length = 0; length < bytes.length - 2; length++) {
      await expect(openTestBackup(bytes.slice(0, length))).rejects.toBeInstanceOf(BackupError);
    }
  });

  test('gives a BackupError or the original records when any byte is altered', async () => {
    const { dataset, photos } = createBackupContent();
    // lastBackupAt comes from meta.json, which the tag does not cover.
    const settings = { ...dataset.settings, lastBackupAt: expect.any(String) };

    for (let index = 0; index < bytes.length; index++) {
      const alteredBytes = bytes.slice();
      alteredBytes[index] ^= 1 << (index % 8);

      const result = await openTestBackup(alteredBytes).catch((error) => error);

      if (!(result instanceof BackupError)) {
        expect(result).toEqual({ dataset: { ...dataset, settings }, photos });
      }
    }
  });
});

test('getBackupFileName uses the local date and time', () => {
  expect(getBackupFileName(new Date(2026, 2, 5, 23, 7, 9))).toBe(
    'clickwag-backup-2026-03-05-230709.zip',
  );
});
