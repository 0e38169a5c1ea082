import { router } from 'expo-router';
import { act, userEvent } from 'expo-router/testing-library';

import { advanceTime, renderApp, restartApp, type TestApp } from './renderApp';
import { getButton } from './screenQueries';
import type { Movement } from './simulatedRoute';
import { pressButton, typeText } from './userActions';

/** Longer than the render delays of all the steps of a backup or a restore. */
const BACKUP_STEPS_MS = 500;

/** `pressButton` awaits the handler, which never ends if it waits for a timer or for an answer. */
export async function startAction(buttonName: string): Promise<void> {
  await userEvent.press(getButton(buttonName));
  await advanceTime();
}

export async function openRoute(href: string): Promise<void> {
  await act(() => router.navigate(href));
  await advanceTime();
}

export async function setForeground({ system }: TestApp, isForeground: boolean): Promise<void> {
  await act(() => system.setForeground(isForeground));
  await advanceTime();
}

export async function movePhone(
  phone: { simulateMovement(movement: Movement): Promise<void> },
  distanceM: number,
  durationSec: number,
): Promise<void> {
  await act(() => phone.simulateMovement({ distanceM, durationSec }));
}

/** Opens the Walk tab and starts a walk with the active dog. */
export async function renderActiveWalk(data = {}): Promise<TestApp> {
  const app = await renderApp({ data, route: '/walk' });
  await pressButton('Start walk');
  return app;
}

/** Damages the stored value whose key contains `keyPart`, and restarts the app. */
export function restartWithDamagedValue(app: TestApp, keyPart: string, route?: string) {
  const key = [...app.storage.values.keys()].find((storedKey) => storedKey.includes(keyPart));
  if (!key) throw new Error(`No stored key contains ${keyPart}`);
  app.storage.values.set(key, '[{"id":');
  return restartApp(app, route);
}

export function finishBackupSteps(): Promise<void> {
  return advanceTime(BACKUP_STEPS_MS);
}

export async function createBackup(passphrase: string, confirmation = passphrase): Promise<void> {
  await typeText('Passphrase', passphrase);
  await typeText('Repeat the passphrase', confirmation);
  await startAction('Create backup');
  await finishBackupSteps();
}

export async function pickFile({ files }: TestApp, pickResult: Uint8Array | Error | null) {
  files.pickResult = pickResult;
  await pressButton('Choose a file');
}

export async function unlockBackup(passphrase: string): Promise<void> {
  await typeText('Passphrase', passphrase);
  await startAction('Unlock');
  await finishBackupSteps();
}

/** Keeps key derivation pending, as on a slow phone. Returns the function that completes it. */
export function holdKeyDerivation({ cipher }: TestApp): () => Promise<void> {
  const { deriveKey } = cipher;
  let releaseKey!: () => void;
  const released = new Promise<void>((resolve) => (releaseKey = resolve));
  cipher.deriveKey = (passphrase, salt) => released.then(() => deriveKey(passphrase, salt));
  return () => {
    releaseKey();
    return finishBackupSteps();
  };
}
