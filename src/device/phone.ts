import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Services } from '@/domain/services';
import { createRecognizer } from '@/recognition/recognizer';

import { Backup } from '../../modules/panna-native';
import { files } from './files';
import { createImages } from './images';
import { modelRuntime } from './modelRuntime';
import { pdfRenderer } from './pdfRenderer';
import { pickers } from './pickers';
import { scanner } from './scanner';
import { sharing } from './sharing';
import { system } from './system';

export const phoneServices: Omit<Services, 'openStore'> = {
  files,
  images: createImages(files),
  scanner,
  pdfRenderer,
  recognizer: createRecognizer(modelRuntime),
  pickers,
  sharing,
  system,
};

export async function openPhoneDatabase(): Promise<SQLiteDatabase> {
  // The database, the pages and the captures all lie under this folder, and nothing is written before this point.
  await Backup?.excludeFolder(Paths.document.uri);
  return openDatabaseAsync('panna.db');
}
