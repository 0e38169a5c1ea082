import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const CONFIG_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/icons', 'lib/i18n/native'];

function runExpoPackage(script, args, cwd) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Generates both native projects in a temporary directory, from the template in `expo`. */
export function prebuildTemporaryProject() {
  const projectPath = mkdtempSync(path.join(tmpdir(), 'clickwag-prebuild-'));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectPath, input), { recursive: true });
  }
  const modulesPath = path.join(PROJECT_ROOT, 'node_modules');
  symlinkSync(modulesPath, path.join(projectPath, 'node_modules'), 'junction');
  runExpoPackage('expo/bin/cli', ['prebuild', '--no-install'], projectPath);
  return projectPath;
}

export function introspectProject(projectPath) {
  const args = ['config', '--type', 'introspect', '--json'];
  return JSON.parse(runExpoPackage('expo/bin/cli', args, projectPath))._internal.modResults;
}

function runAutolinking(command) {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runExpoPackage('expo/bin/autolinking', args, PROJECT_ROOT));
}

/** The manifests that React Native and the autolinked libraries add to a release build. */
export function findLibraryManifestPaths() {
  const expoProjects = runAutolinking('resolve').modules.flatMap((module) => module.projects);
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  const otherProjects = Object.values(dependencies).flatMap(
    (dependency) => dependency.platforms.android ?? [],
  );
  const sourceDirectories = [...expoProjects, ...otherProjects].map(({ sourceDir }) => sourceDir);
  return [path.join(reactNativePath, 'ReactAndroid'), ...sourceDirectories]
    .flatMap((directory) =>
      ['main', 'release'].map((name) => path.join(directory, 'src', name, 'AndroidManifest.xml')),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Applies the manifest merger's rule to `manifests`, which are ordered by ascending priority. */
export function mergePermissions(manifests) {
  const names = new Set();
  for (const { manifest } of manifests) {
    const elements = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      (tag) => manifest[tag] ?? [],
    );
    for (const { $: attributes } of elements) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') names.delete(name);
      else names.add(name);
    }
  }
  return [...names].sort();
}
