import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_BACKUP_BYTES } from '@/lib/backup/archive';
import { BACKUP_V1_PATH, PASSPHRASE } from '@/test/fixtures/backupContent';

let temporaryDirectory;

beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'clickwag-inspect-'));
});

afterAll(() => {
  rmSync(temporaryDirectory, { recursive: true });
});

function runInspect(scriptArguments, input = PASSPHRASE) {
  return spawnSync('npm', ['run', '--silent', 'backup:inspect', '--', ...scriptArguments], {
    cwd: join(__dirname, '../..'),
    encoding: 'utf8',
    input,
  });
}

function createZeroFilledFile(sizeBytes) {
  const filePath = join(temporaryDirectory, `${sizeBytes}.zip`);
  writeFileSync(filePath, '');
  truncateSync(filePath, sizeBytes);
  return filePath;
}

function expectFailure(result, messagePart) {
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(messagePart),
  });
}

test.each(['', '\n', '\r\n'])('prints the counts when %j follows the passphrase', (lineEnding) => {
  const { status, stdout } = runInspect([BACKUP_V1_PATH], PASSPHRASE + lineEnding);

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    dogCount: 2,
    skillCount: 2,
    sessionCount: 3,
    walkCount: 3,
    photoCount: 1,
  });
});

test('treats a trailing space as part of the passphrase', () => {
  const result = runInspect([BACKUP_V1_PATH], `${PASSPHRASE} \n`);

  expectFailure(result, 'Wrong passphrase or damaged file');
});

test('reports empty standard input', () => {
  expectFailure(runInspect([BACKUP_V1_PATH], ''), 'no passphrase');
});

test.each([
  [0, 'The file is empty'],
  [100, 'not a zip archive'],
  [MAX_BACKUP_BYTES + 1, 'above the limit'],
])('reports a file of %i zero bytes', (sizeBytes, messagePart) => {
  expectFailure(runInspect([createZeroFilledFile(sizeBytes)]), messagePart);
});

test('reports a missing file', () => {
  expectFailure(runInspect([join(temporaryDirectory, 'missing.zip')]), 'no such file');
});

test('reports a directory', () => {
  expectFailure(runInspect([temporaryDirectory]), 'is a directory');
});

test('prints the usage without a file argument', () => {
  expectFailure(runInspect([]), 'Usage:');
});
