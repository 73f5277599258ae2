import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '@/domain/services';

/** A file that is about to be written, with the folders above it in place. */
export function fileToWrite(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  documentUri: (path) => Paths.join(Paths.document, path),
  cacheUri: (path) => Paths.join(Paths.cache, path),
  exists: async (uri) => new File(uri).exists,
  read: async (uri) => new File(uri).bytes(),
  move: async (fromUri, toUri) => new File(fromUri).move(fileToWrite(toUri)),
  freeBytes: async () => Paths.availableDiskSpace,
  scratchFolders: ['DocumentPicker', 'ImageManipulator'],

  async list(folderUri) {
    const folder = new Directory(folderUri);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  async create(uri) {
    const file = fileToWrite(uri);
    file.create();
    const handle = file.open();
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async folderBytes(folderUri) {
    const folder = new Directory(folderUri);
    return folder.exists ? (folder.size ?? 0) : 0;
  },
};
