import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSampleAt } from '@/test/support/simulatedRoute';

const PROJECT_DIRECTORY = join(__dirname, '../..');

let trackDirectory: string;

beforeAll(() => {
  trackDirectory = mkdtempSync(join(tmpdir(), 'clickwag-tracks-'));
});

afterAll(() => rmSync(trackDirectory, { recursive: true }));

function writeTrackFile(fileName: string, content: string): string {
  const filePath = join(trackDirectory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function writeStraightTrack(distanceM: number): string {
  const samples = [createSampleAt(0, 0), createSampleAt(distanceM, distanceM * 1000)];
  return writeTrackFile(`${distanceM}.json`, JSON.stringify({ startTimestamp: 0, samples }));
}

function runReplay(...filePaths: string[]) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '--silent', 'walk:replay', '--', ...filePaths],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  const lines = stdout.split('\n').filter((line) => line !== '');
  return { status, stderr, results: lines.map((line) => JSON.parse(line)) };
}

test('prints one JSON line per file with its final distance', () => {
  const filePaths = [writeStraightTrack(100), writeStraightTrack(3)];

  expect(runReplay(...filePaths)).toMatchObject({
    status: 0,
    results: [
      { filePath: filePaths[0], distanceM: expect.closeTo(100) },
      { filePath: filePaths[1], distanceM: expect.closeTo(3) },
    ],
  });
});

test.each([
  ['invalid JSON', '{"samples": ['],
  ['startTimestamp', '{"samples": []}'],
  ['samples.0.latitude', '{"startTimestamp": 0, "samples": [{"latitude": 91}]}'],
])('fails with a message that names the file and %s', (cause, content) => {
  const filePath = writeTrackFile('invalid.json', content);

  const { status, stderr } = runReplay(filePath);

  expect(status).toBe(1);
  expect(stderr).toContain(filePath);
  expect(stderr).toContain(cause);
});

test('replays the remaining files after a missing one', () => {
  const filePath = writeStraightTrack(100);

  expect(runReplay(join(trackDirectory, 'missing.json'), filePath)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('ENOENT'),
    results: [{ filePath }],
  });
});

test('prints the usage without arguments', () => {
  expect(runReplay()).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage') });
});
