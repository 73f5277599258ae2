import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@jest/globals';

import { ROOT, run } from './expo';

const autolinking = (command, platform) =>
  JSON.parse(run('expo-modules-autolinking', [command, '-p', platform, '--json']));

test.each(['android', 'ios'])('%s links the scanner and ONNX Runtime', (platform) => {
  const linked = { platforms: { [platform]: expect.anything() } };
  expect(autolinking('react-native-config', platform).dependencies).toMatchObject({
    'react-native-document-scanner-plugin': linked,
    'onnxruntime-react-native': linked,
  });
});

test.each([
  ['android', ['PdfRendererModule', 'GreyPixelsModule', 'DocumentTreeModule']],
  ['apple', ['PdfRendererModule', 'GreyPixelsModule', 'BackupModule']],
])('%s links our own module', (platform, classes) => {
  const ours = autolinking('resolve', platform).modules.find((module) => module.packageName === 'panna-native');
  expect(JSON.stringify(ours).match(/\w+Module\b/g)).toEqual(classes);
});

test.each([
  ['android/build.gradle', /onnxruntime-android:1\.(\d+)\.\d+@aar/],
  ['onnxruntime-react-native.podspec', /"onnxruntime-c", "1\.(\d+)\.\d+"/],
])('%s pins ONNX Runtime below 1.29, where its telemetry begins', (path, pin) => {
  const [, minorVersion] = readFileSync(join(ROOT, 'node_modules/onnxruntime-react-native', path), 'utf8').match(pin);
  expect(Number(minorVersion)).toBeLessThan(29);
});
