import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = 8097;

function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  const found =
    process.env.CHROMIUM ?? [...onPath, '/Applications/Chromium.app/Contents/MacOS/Chromium'].find(existsSync);
  if (!found) throw new Error('The browser tests need Chromium. Put it on the PATH, or set CHROMIUM to its path.');
  return found;
}

export default defineConfig({
  testDir: 'test/browser',
  workers: 1,
  reporter: 'list',
  // The first test also waits for Metro to bundle the preview.
  timeout: 400_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 640 },
    actionTimeout: 60_000,
    navigationTimeout: 360_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `npm run -s dev -- --port ${PORT}`, port: PORT, env: { BROWSER: 'none' }, timeout: 180_000 },
});
