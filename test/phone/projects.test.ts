import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, expect, test } from '@jest/globals';
import { XML } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import { ROOT, run, temporaryFolder } from './expo';

const folder = temporaryFolder();
const read = (path) => readFileSync(join(folder, path), 'utf8');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets/icon', 'plugins'])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  run('expo', ['prebuild', '--no-install'], folder);
});

async function permissionsIn(path) {
  if (!existsSync(join(folder, path))) return [];
  const { manifest } = await XML.readXMLAsync({ path: join(folder, path) });
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({ ...$, name: $['android:name'].split('.').at(-1) }));
}

test('an Android release keeps only the permissions that it uses, of those that we and our libraries declare', async () => {
  const libraryManifests = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const declared = (
    await Promise.all([MAIN_MANIFEST, RELEASE_MANIFEST, ...libraryManifests].map(permissionsIn))
  ).flat();
  const kept = new Set(declared.map(({ name }) => name));
  for (const permission of declared) {
    if (permission['tools:node'] === 'remove') kept.delete(permission.name);
  }
  expect([...kept].sort()).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test("the storage permission ends with Android 9, the last on which the picker's camera needs it", async () => {
  expect(await permissionsIn(RELEASE_MANIFEST)).toContainEqual(
    expect.objectContaining({ name: 'WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28' }),
  );
});

test('Android backups are off', () => {
  expect(read(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
});

test.each(['cloud-backup', 'device-transfer'])("Android's %s leaves out the app's files", (kind) => {
  const [, rules] = read(MAIN_MANIFEST).match(/android:dataExtractionRules="@(.+?)"/);
  const [section] = read(`android/app/src/main/res/${rules}.xml`).match(new RegExp(`<${kind}>.*</${kind}>`, 's'));
  expect(section).toContain('<exclude domain="file" path="." />');
});

test('neither platform looks for over-the-air updates', () => {
  expect(read(MAIN_MANIFEST)).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  expect(read('ios/Panna/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test('iOS explains why it wants the camera', () => {
  expect(read('ios/Panna/Info.plist')).toMatch(/NSCameraUsageDescription<\/key>\s*<string>Panna uses the camera/);
});

test('iOS never asks for the microphone', () => {
  expect(read('ios/Panna/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
});

test('both projects carry our bundle id', () => {
  expect(read('android/app/build.gradle')).toContain("applicationId 'app.panna.scanner'");
  expect(read('ios/Panna.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.panna\.scanner/);
});
