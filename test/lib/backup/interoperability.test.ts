import { createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { nobleCipher } from '@/lib/backup/nobleCipher';
import {
  BACKUP_V1_PATH,
  CREATED_AT,
  createBackupContent,
  createBackupPayload,
} from '@/test/fixtures/backupContent';

import { createTestBackup, openTestBackup } from './helpers';

const NFC_PASSPHRASE = 'plimb\u0103ri \u00e9t\u00e9 🐕';
const NFD_PASSPHRASE = 'plimba\u0306ri e\u0301te\u0301 🐕';
const PASSPHRASE_FORMS = [
  ['NFC', NFC_PASSPHRASE],
  ['NFD', NFD_PASSPHRASE],
];

// These three functions follow docs/backup-format.md and share no code with the app.
function deriveKeyWithNode(salt) {
  return pbkdf2Sync(NFC_PASSPHRASE, salt, 210_000, 32, 'sha256');
}

function readBackupWithNode(bytes) {
  const { 'meta.json': metaBytes, 'data.enc': data } = unzipSync(bytes);
  const meta = JSON.parse(Buffer.from(metaBytes).toString());
  const key = deriveKeyWithNode(Buffer.from(meta.salt, 'base64'));
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(meta.iv, 'base64'));
  decipher.setAuthTag(data.subarray(-16));
  return JSON.parse(Buffer.concat([decipher.update(data.subarray(0, -16)), decipher.final()]));
}

function writeBackupWithNode(payload) {
  const salt = randomBytes(16);
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', deriveKeyWithNode(salt), iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(payload)), cipher.final()]);
  const meta = {
    formatVersion: 1,
    createdAt: CREATED_AT,
    appVersion: 'other',
    salt: salt.toString('base64'),
    iv: iv.toString('base64'),
  };
  return zipSync({
    'meta.json': Buffer.from(JSON.stringify(meta)),
    'data.enc': Buffer.concat([ciphertext, cipher.getAuthTag()]),
  });
}

test.each(PASSPHRASE_FORMS)(
  'node:crypto opens a backup that the app created with an %s passphrase',
  async (_form, passphrase) => {
    const bytes = await createTestBackup({ passphrase, cipher: nobleCipher });

    expect(readBackupWithNode(bytes)).toEqual(createBackupPayload());
  },
);

test.each(PASSPHRASE_FORMS)(
  'the app opens a backup from node:crypto with an %s passphrase',
  async (_form, passphrase) => {
    const bytes = writeBackupWithNode(createBackupPayload());

    const content = await openTestBackup(bytes, { passphrase, cipher: nobleCipher });

    expect(content).toStrictEqual(createBackupContent());
  },
);

test('the app opens the committed version 1 backup', async () => {
  const content = await openTestBackup(readFileSync(BACKUP_V1_PATH), { cipher: nobleCipher });

  expect(content).toStrictEqual(createBackupContent());
});

test('key derivation yields to the event loop', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await nobleCipher.deriveKey(NFC_PASSPHRASE, new Uint8Array(16));

  expect(onTimeout).toHaveBeenCalled();
});
