import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ROOT = path.join(REPOSITORY_ROOT, 'dev');

/** Nothing here needs Expo's servers. Headless mode skips the download of React Native DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(
  projectRoot: string,
  expoArguments: string[],
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  // Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
  const polyfillPath = require.resolve('core-js/stable/promise/with-resolvers.js');
  const cliPath = require.resolve('expo/bin/cli');
  return spawn(process.execPath, ['--require', polyfillPath, cliPath, ...expoArguments], {
    cwd: projectRoot,
    env: { ...OFFLINE_ENVIRONMENT, ...process.env },
    stdio,
  });
}

export async function runExpo(projectRoot: string, expoArguments: string[]): Promise<void> {
  const [exitCode, signal] = await once(spawnExpo(projectRoot, expoArguments), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo ${expoArguments.join(' ')} exited with ${exitCode ?? signal}`);
  }
}
