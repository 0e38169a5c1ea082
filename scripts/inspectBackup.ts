import { readFile, stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

import { assertBackupSize, readBackupArchive, type BackupArchive } from '@/lib/backup/archive';
import { openBackupFile } from '@/lib/backup/backupFile';
import { nobleCipher } from '@/lib/backup/nobleCipher';

const USAGE = 'Usage: npm run --silent backup:inspect -- FILE (passphrase on standard input)';

async function readArchiveFile(filePath: string): Promise<BackupArchive> {
  const stats = await stat(filePath);
  if (stats.isDirectory()) throw new Error(`${filePath} is a directory, not a zip file`);
  assertBackupSize(stats.size);
  return readBackupArchive(await readFile(filePath));
}

async function readPassphrase(): Promise<string> {
  const passphrase = (await text(process.stdin)).replace(/\r?\n$/, '');
  if (passphrase === '') throw new Error('Standard input holds no passphrase');
  return passphrase;
}

async function inspectBackup([filePath, ...extraArguments]: string[]): Promise<void> {
  if (filePath === undefined || extraArguments.length > 0) throw new Error(USAGE);

  const archive = await readArchiveFile(filePath);
  const passphrase = await readPassphrase();
  const { dataset, photos } = await openBackupFile({ archive, passphrase, cipher: nobleCipher });

  console.log(
    JSON.stringify({
      dogCount: dataset.dogs.length,
      skillCount: dataset.skills.length,
      sessionCount: dataset.sessions.length,
      walkCount: dataset.walks.length,
      photoCount: Object.keys(photos).length,
    }),
  );
}

inspectBackup(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
