import { AndroidConfig, XML } from 'expo/config-plugins';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/lib/db/schema';
import englishTexts from '@/lib/i18n/native/en.json';
import { palettes } from '@/lib/theme/palette';

import {
  findLibraryManifestPaths,
  introspectProject,
  mergePermissions,
  prebuildTemporaryProject,
} from './nativeConfig';

let projectPath;
let android;
let ios;
let libraryManifests;

function readSourceSetManifest(sourceSet) {
  return XML.readXMLAsync({
    path: path.join(projectPath, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  });
}

async function getBuildPermissions(buildType) {
  const buildTypeManifest = await readSourceSetManifest(buildType);
  return mergePermissions([...libraryManifests, android.manifest, buildTypeManifest]);
}

beforeAll(async () => {
  projectPath = prebuildTemporaryProject();
  ({ android, ios } = introspectProject(projectPath));
  libraryManifests = await Promise.all(
    findLibraryManifestPaths().map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
});

afterAll(() => rmSync(projectPath, { recursive: true, force: true }));

describe('Android', () => {
  test('the permission check covers the manifests of the libraries', () => {
    expect(mergePermissions(libraryManifests)).toEqual(
      expect.arrayContaining(['CAMERA', 'INTERNET', 'RECEIVE_BOOT_COMPLETED']),
    );
  });

  test('the release build has exactly the expected permissions', async () => {
    expect(await getBuildPermissions('release')).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  test('the development build keeps INTERNET', async () => {
    expect(await getBuildPermissions('debug')).toContain('INTERNET');
  });

  test('location is the only foreground service type', () => {
    const serviceTypes = [...libraryManifests, android.manifest]
      .flatMap(({ manifest }) => manifest.application?.[0].service ?? [])
      .flatMap((service) => service.$['android:foregroundServiceType'] ?? []);

    expect(new Set(serviceTypes)).toEqual(new Set(['location']));
  });

  test('system backup is off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the AsyncStorage limit is 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('the walk notification has its own icon', () => {
    const iconPath =
      'android/app/src/main/res/drawable-xxxhdpi/location_foreground_service_icon.png';
    const png = readFileSync(path.join(projectPath, iconPath));

    expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
      width: 96,
      height: 96,
    });
  });

  test('the app theme uses the accent colour', () => {
    const { getAppThemeGroup, getStylesGroupAsObject } = AndroidConfig.Styles;

    expect(getStylesGroupAsObject(android.styles, getAppThemeGroup())).toMatchObject({
      colorAccent: '@color/colorAccent',
    });
  });

  test('the light accent and splash colours match the palette', () => {
    expect(AndroidConfig.Colors.getColorsAsObject(android.colors)).toMatchObject({
      colorAccent: palettes.light.primary,
      splashscreen_background: palettes.light['primary-fill'],
    });
  });

  test('the dark accent and splash colours match the palette', () => {
    expect(AndroidConfig.Colors.getColorsAsObject(android.colorsNight)).toMatchObject({
      colorAccent: palettes.dark.primary,
      splashscreen_background: palettes.dark.background,
    });
  });
});

describe('iOS', () => {
  test('has exactly the expected usage descriptions', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => /UsageDescr/.test(key));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.any(String),
      NSLocationWhenInUseUsageDescription: expect.any(String),
      NSPhotoLibraryUsageDescription: expect.any(String),
      // expo-dev-launcher strips this key from a release build by matching these words.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('the default permission texts equal the English ones', () => {
    expect(ios.infoPlist).toMatchObject(englishTexts.ios);
  });

  test.each(LANGUAGES)('has permission texts for %s', (language) => {
    const stringsPath = `ios/Clickwag/Supporting/${language}.lproj/InfoPlist.strings`;

    expect(readFileSync(path.join(projectPath, stringsPath), 'utf8')).toContain(
      jest.requireActual(`@/lib/i18n/native/${language}.json`).ios
        .NSLocationWhenInUseUsageDescription,
    );
  });

  test('declares the languages of the app', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('location is the only background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
