import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { createImages } from '@/device/images';
import { sharing } from '@/device/sharing';
import { system } from '@/device/system';
import { createRoot } from '@/shell/createRoot';
import { openStore } from '@/storage/openStore';

import { askForCameraAccess } from './browser/cameraAccess';
import { download, downloadText } from './browser/downloads';
import { interceptEscape } from './browser/escapeKey';
import { files, serveFiles } from './browser/files';
import { pdfRenderer } from './browser/pdfRenderer';
import { pickers } from './browser/pickers';
import { createWorkerRecognizer } from './browser/recognizer';
import { scanner } from './browser/scanner';
import { FAKE_RECOGNIZERS } from './fakeRecognizers';

const fakeName = new URLSearchParams(location.search).get('ocr') as keyof typeof FAKE_RECOGNIZERS;

registerRootComponent(
  createRoot({
    async openStore() {
      await serveFiles();
      return openStore(await openDatabaseAsync('panna.db'));
    },
    files,
    images: createImages(files),
    scanner,
    pdfRenderer,
    recognizer: FAKE_RECOGNIZERS[fakeName] ?? createWorkerRecognizer(),
    pickers,
    sharing: { ...sharing, shareFile: download, shareText: downloadText },
    system: { ...system, openSettings: askForCameraAccess, interceptBack: interceptEscape },
  }),
);
