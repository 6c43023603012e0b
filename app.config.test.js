import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import appConfig from './app.config';

let infoPlist;
let androidManifest;

beforeAll(() => {
  // Introspection runs every config plugin, including those that Expo applies by default.
  const output = execSync('npx expo config --type introspect --json', {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  const { modResults } = JSON.parse(output)._internal;
  infoPlist = modResults.ios.infoPlist;
  androidManifest = modResults.android.manifest.manifest;
});

function getUsageDescriptionKeys(entries) {
  return Object.keys(entries)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

describe('Android manifest', () => {
  test('declares only the camera, foreground location, network and vibration permissions', () => {
    const permissions = androidManifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);

    expect(permissions.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('disables backup', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('Info.plist', () => {
  test('has usage descriptions only for the camera, foreground location and motion', () => {
    expect(getUsageDescriptionKeys(infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test("uses our usage descriptions instead of the plugins' defaults", () => {
    expect(infoPlist).toMatchObject(appConfig.locales.en.ios);
  });

  test('has an Arabic translation of every usage description', () => {
    expect(getUsageDescriptionKeys(appConfig.locales.ar.ios)).toEqual(
      getUsageDescriptionKeys(infoPlist),
    );
  });

  test('registers the scheme of the sign-in return URL', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('weighpoint');
  });

  test('omits supportsRTL, which would reset the layout direction at every start', () => {
    expect(infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });
});

test.each([...new Set(JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g))])(
  'the configured image %s exists',
  (imagePath) => {
    expect(existsSync(path.join(__dirname, imagePath))).toBe(true);
  },
);
