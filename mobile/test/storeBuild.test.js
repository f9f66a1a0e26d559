import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const inApp = (...parts) => path.join(__dirname, '..', ...parts);

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  config = JSON.parse(execFileSync(process.execPath, command, { cwd: inApp(), env }));
  const { android, ios } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

/** Gradle adds these to the app's own. */
function permissionsOfLibrary(name) {
  const file = inApp('../node_modules', name, 'android/src/main/AndroidManifest.xml');
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...text.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(([, each]) => each);
}

test('Android is asked for no permission that the app does not use', () => {
  const asked = new Set(Object.keys(dependencies).flatMap(permissionsOfLibrary));
  for (const { $: entry } of manifest['uses-permission']) {
    asked[entry['tools:node'] === 'remove' ? 'delete' : 'add'](entry['android:name']);
  }
  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    // The image picker opens no camera without it before Android 10.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS is given a reason for each permission, in both languages', () => {
  const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const textsIn = (language) => require(inApp(config.locales[language])).ios;
  for (const key of reasons) {
    expect(textsIn('en')[key]).toBe(infoPlist[key]);
    expect(textsIn('zh-Hans')[key]).toMatch(/^邻勤/);
  }
});

test('both stores get one id, and icons of the size and kind that they require', () => {
  expect(config.ios.bundleIdentifier).toBe(manifest.$.package);
  const shapeOf = (file) => {
    const png = readFileSync(inApp(file));
    return { size: [png.readUInt32BE(16), png.readUInt32BE(20)], transparent: png[25] === 6 };
  };
  const size = [1024, 1024];
  expect(shapeOf(config.icon)).toEqual({ size, transparent: false });
  expect(shapeOf(config.android.adaptiveIcon.foregroundImage)).toEqual({ size, transparent: true });
});

test('records stay out of Android’s backups, and off plain HTTP beyond the local network', () => {
  const [{ $: application }] = manifest.application;
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:usesCleartextTraffic']).toBeUndefined();
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
