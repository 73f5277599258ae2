import { sum } from '@/domain/numbers';

import { CAPTURES_FOLDER, EXPORTS_FOLDER, PAGES_FOLDER, type Resources } from './resources';

/** Removing a file blocks the JavaScript thread, so a book's worth goes in batches. */
const FILES_PER_BATCH = 50;

/** Tidying that fails is no reason to fail what the user asked for. The next start tries it again. */
async function tidy(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.warn('Tidying is left until the next start.', error);
  }
}

export function removeUnwantedFiles({ store, files }: Resources): Promise<void> {
  return tidy(async () => {
    for (;;) {
      const paths = await store.looseFiles.unwanted(FILES_PER_BATCH);
      if (paths.length === 0) return;
      for (const path of paths) await files.remove(files.documentUri(path));
      await store.looseFiles.forget(paths);
    }
  });
}

/** Ends a reservation: whichever of these files no page took is removed. */
export async function releaseFiles(resources: Resources, paths: string[]): Promise<void> {
  await tidy(() => resources.store.looseFiles.release(paths));
  await removeUnwantedFiles(resources);
}

export function removeFromCache({ files }: Resources, uri: string): Promise<void> {
  return tidy(() => files.remove(uri));
}

/** Shared exports wait until now, because the app that they went to may read them at any time. */
export async function sweepAfterRestart(resources: Resources): Promise<void> {
  const { store, files } = resources;
  for (const folder of [EXPORTS_FOLDER, ...files.scratchFolders])
    await removeFromCache(resources, files.cacheUri(folder));
  await tidy(() => store.looseFiles.releaseAll());
  await removeUnwantedFiles(resources);
}

export async function storageUsed({ store, files }: Resources): Promise<number> {
  const folders = [files.documentUri(PAGES_FOLDER), files.documentUri(CAPTURES_FOLDER), files.cacheUri(EXPORTS_FOLDER)];
  const sizes = await Promise.all([store.bytesUsed(), ...folders.map((folder) => files.folderBytes(folder))]);
  return sum(sizes);
}
