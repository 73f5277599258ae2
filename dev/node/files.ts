import { closeSync, existsSync, openSync, writeFileSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Files } from '@/domain/services';

export async function withFolders(path: string): Promise<string> {
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** Every file under a folder, in sorted order. */
export async function filesUnder(folder: string): Promise<string[]> {
  const entries = existsSync(folder) ? await readdir(folder, { recursive: true, withFileTypes: true }) : [];
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

/** Real files under one folder. Their URIs are plain paths. */
export function createNodeFiles(root: string): Files {
  return {
    documentUri: (path) => join(root, 'documents', path),
    cacheUri: (path) => join(root, 'cache', path),
    exists: async (path) => existsSync(path),
    list: async (folder) => (existsSync(folder) ? readdir(folder) : []),
    read: (path) => readFile(path),
    move: async (from, to) => rename(from, await withFolders(to)),
    remove: (path) => rm(path, { recursive: true, force: true }),
    scratchFolders: ['picker'],

    async create(path) {
      const descriptor = openSync(await withFolders(path), 'wx');
      return { write: (bytes) => writeFileSync(descriptor, bytes), close: async () => closeSync(descriptor) };
    },

    async folderBytes(folder) {
      const details = await Promise.all((await filesUnder(folder)).map((path) => stat(path)));
      return details.reduce((sum, { size }) => sum + size, 0);
    },

    async freeBytes() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}
