import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll } from '@jest/globals';

export const ROOT = join(__dirname, '../..');

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'panna-build-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function run(tool, values, folder = ROOT) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(join(ROOT, 'node_modules/.bin', tool), values, {
    cwd: folder,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
