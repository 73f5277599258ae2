import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from '@jest/globals';

import { ROOT, run, temporaryFolder } from './expo';

const folder = temporaryFolder();
const readJson = (path) => JSON.parse(readFileSync(join(folder, path), 'utf8'));

beforeAll(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  run('expo', ['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', folder, ...bytecode]);
});

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const contents = () => readJson('metadata.json').fileMetadata[platform];
  const sources = () => readJson(`${contents().bundle}.map`).sources;

  test('holds the screens, the recogniser and the real scanner', () => {
    const wanted = ['app/settings.tsx', 'src/recognition/recognizer.ts', 'src/device/scanner.ts'];
    expect(sources()).toEqual(expect.arrayContaining(wanted.map((path) => expect.stringContaining(path))));
  });

  test('holds nothing of the preview, the tests or the benchmarks', () => {
    expect(
      sources().filter((path) => /^\/?(dev|test|bench)\/|onnxruntime-(web|node)|react-native-web\//.test(path)),
    ).toEqual([]);
  });

  test('holds no package that lacks a licence notice', () => {
    const notices = readFileSync(join(ROOT, 'docs/licences.md'), 'utf8');
    const packages = new Set(sources().map((path) => path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)\//)?.[1]));
    expect([...packages].filter((name) => name && !notices.includes(`\`${name}\``))).toEqual([]);
  });

  test('carries both models', () => {
    expect(contents().assets.filter((asset) => asset.ext === 'onnx')).toHaveLength(2);
  });
});
