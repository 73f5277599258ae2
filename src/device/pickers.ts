import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { PickedFolder, Pickers } from '@/domain/services';

/** Android's code, then iOS's. */
const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function asPickedFolder(folder: Directory): PickedFolder {
  return {
    names: async () => folder.list().map((entry) => entry.name),

    async copyIn(uri) {
      const file = new File(uri);
      const urisBefore = folder.list().map((entry) => entry.uri);
      try {
        await file.copy(folder);
      } catch (error) {
        const added = folder.list().filter((entry) => !urisBefore.includes(entry.uri));
        added.find((entry) => entry.name.normalize() === file.name.normalize())?.delete();
        throw error;
      }
    },
  };
}

export const pickers: Pickers = {
  async pickPdf() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
    return assets ? { uri: assets[0].uri, name: assets[0].name } : null;
  },

  async pickFolder() {
    try {
      return asPickedFolder(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (CANCELLED_CODES.includes((error as { code: string }).code)) return null;
      throw error;
    }
  },
};
