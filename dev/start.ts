import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

const root = dirname(__dirname);

/** Metro cannot bundle these, so the preview serves them as plain files. */
const SERVED_FILES = {
  'onnxruntime.mjs': 'node_modules/onnxruntime-web/dist/ort.wasm.bundle.min.mjs',
  'ort-wasm-simd-threaded.wasm': 'node_modules/onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
  'pdfium.mjs': 'node_modules/@embedpdf/pdfium/dist/index.browser.js',
  'pdfium.wasm': 'node_modules/@embedpdf/pdfium/dist/pdfium.wasm',
  models: 'assets/models',
};

for (const [name, source] of Object.entries(SERVED_FILES)) {
  cpSync(join(root, source), join(__dirname, 'public/generated', name), { recursive: true });
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--localhost', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    // Without the last, Expo downloads React Native's DevTools even when offline.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
);
process.exitCode = status ?? 1;
