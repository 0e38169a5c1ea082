import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import { assertBackupSize, MAX_BACKUP_BYTES, readBackupArchive } from '@/lib/backup/archive';
import { CREATED_AT } from '@/test/fixtures/backupContent';

import { createTestBackup, matchBackupError } from './helpers';

const CENTRAL_HEADER_BYTES = 46;
const CENTRAL_HEADER_UNPACKED_SIZE_OFFSET = 24;

let backupBytes;
let metaBytes;
let dataBytes;

beforeAll(async () => {
  backupBytes = await createTestBackup();
  ({ 'meta.json': metaBytes, 'data.enc': dataBytes } = unzipSync(backupBytes));
});

function zipWithMetaText(metaText) {
  return zipSync({ 'meta.json': strToU8(metaText), 'data.enc': dataBytes });
}

function zipWithMetaFields(fields) {
  return zipWithMetaText(JSON.stringify({ ...JSON.parse(strFromU8(metaBytes)), ...fields }));
}

/** A streaming writer puts each entry's sizes in a data descriptor after its content. */
function zipWithDataDescriptors(entries) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(entries)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(content, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function setDeclaredSize(zipBytes, entryName, sizeBytes) {
  const bytes = Buffer.from(zipBytes);
  const headerOffset = bytes.lastIndexOf(entryName) - CENTRAL_HEADER_BYTES;
  bytes.writeUInt32LE(sizeBytes, headerOffset + CENTRAL_HEADER_UNPACKED_SIZE_OFFSET);
  return bytes;
}

function expectRejection(bytes, code, messagePart) {
  expect(() => readBackupArchive(bytes)).toThrow(matchBackupError(code, messagePart));
}

test('reads the creation date without a passphrase', () => {
  expect(readBackupArchive(backupBytes).meta.createdAt).toBe(CREATED_AT);
});

describe('size', () => {
  test('accepts a file at the limit', () => {
    expect(() => assertBackupSize(MAX_BACKUP_BYTES)).not.toThrow();
  });

  test('rejects a file one byte above the limit', () => {
    expect(() => assertBackupSize(MAX_BACKUP_BYTES + 1)).toThrow(matchBackupError('tooLarge'));
  });

  test('rejects an empty file', () => {
    expectRejection(new Uint8Array(0), 'emptyFile');
  });

  test.each(['meta.json', 'data.enc'])('rejects a declared size above the limit in %s', (name) => {
    expectRejection(setDeclaredSize(backupBytes, name, MAX_BACKUP_BYTES), 'tooLarge', 'declared');
  });

  test('rejects a small zip that inflates to more than the limit', () => {
    const entries = { 'meta.json': metaBytes, 'data.enc': new Uint8Array(MAX_BACKUP_BYTES + 1) };

    expectRejection(zipSync(entries, { level: 1 }), 'tooLarge', 'declared');
  });
});

describe('a re-zipped backup is read the same', () => {
  function expectSameArchive(bytes) {
    expect(readBackupArchive(new Uint8Array(bytes))).toEqual(readBackupArchive(backupBytes));
  }

  test('when compressed', () => {
    expectSameArchive(zipSync({ 'data.enc': dataBytes, 'meta.json': metaBytes }, { level: 9 }));
  });

  test.each(['backup/', 'Téléchargements/backup (1)/', 'backup\\', './'])(
    'inside the directory %s',
    (directory) => {
      expectSameArchive(
        zipSync({ [`${directory}meta.json`]: metaBytes, [`${directory}data.enc`]: dataBytes }),
      );
    },
  );

  test('with the entries that macOS adds', () => {
    const appleDouble = Uint8Array.of(0, 5, 22, 7);

    expectSameArchive(
      zipSync({
        __MACOSX: { backup: { '._meta.json': appleDouble, '._data.enc': appleDouble } },
        backup: {
          '.DS_Store': appleDouble,
          '._meta.json': appleDouble,
          'meta.json': metaBytes,
          'data.enc': dataBytes,
        },
      }),
    );
  });

  test('with data descriptors', () => {
    expectSameArchive(zipWithDataDescriptors({ 'meta.json': metaBytes, 'data.enc': dataBytes }));
  });

  test('beside an unrelated meta.json', () => {
    expectSameArchive(
      zipSync({
        'meta.json': strToU8('{}'),
        backup: { 'meta.json': metaBytes, 'data.enc': dataBytes },
      }),
    );
  });

  test('with a byte order mark in meta.json', () => {
    expectSameArchive(zipWithMetaText(`\uFEFF${strFromU8(metaBytes)}`));
  });

  test('with CRLF line endings in meta.json', () => {
    const indentedText = JSON.stringify(JSON.parse(strFromU8(metaBytes)), null, 2);

    expectSameArchive(zipWithMetaText(`${indentedText}\n`.replaceAll('\n', '\r\n')));
  });
});

describe('version', () => {
  test('rejects a newer formatVersion', () => {
    expectRejection(zipWithMetaFields({ formatVersion: 2 }), 'newerFormat', 'formatVersion 2');
  });

  test('reports a newer formatVersion whose other fields and entries differ', () => {
    const bytes = zipSync({
      'meta.json': strToU8('{"formatVersion":3,"salt":{"hex":"00"}}'),
      'records.bin': dataBytes,
    });

    expectRejection(bytes, 'newerFormat', 'formatVersion 3');
  });
});

describe('a file that is no backup', () => {
  test('is rejected when it is not a zip', () => {
    expectRejection(strToU8('name,breed\nLuna,Border Collie\n'), 'notBackup', 'not a zip');
  });

  test('is rejected when meta.json is missing', () => {
    expectRejection(zipSync({ 'data.enc': dataBytes }), 'notBackup', 'no meta.json');
  });

  test('is rejected when data.enc is missing', () => {
    expectRejection(zipSync({ 'meta.json': metaBytes }), 'notBackup', 'no data.enc');
  });

  test('is rejected when data.enc is shorter than a tag', () => {
    const bytes = zipSync({ 'meta.json': metaBytes, 'data.enc': new Uint8Array(15) });

    expectRejection(bytes, 'notBackup', 'data.enc is 15 bytes');
  });

  test('is rejected when it holds two backups', () => {
    const backup = { 'meta.json': metaBytes, 'data.enc': dataBytes };

    expectRejection(zipSync({ march: backup, april: backup }), 'notBackup', '2 backups');
  });

  test('is rejected when meta.json is not JSON', () => {
    expectRejection(zipWithMetaText('formatVersion=1'), 'notBackup', 'not JSON');
  });

  test.each([
    ['formatVersion', 0],
    ['formatVersion', '1'],
    ['createdAt', 'yesterday'],
    ['appVersion', undefined],
    ['salt', btoa('short')],
    ['salt', 'not base64!'],
    ['iv', btoa('sixteen bytes iv')],
  ])('is rejected when %s is %p', (fieldName, value) => {
    expectRejection(zipWithMetaFields({ [fieldName]: value }), 'notBackup', `at ${fieldName}:`);
  });
});
