import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { PickedFolder, Pickers } from '@/domain/services';

import { DocumentTree } from '../../modules/panna-native';

/** Android's code, then iOS's. */
const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** expo-file-system takes a name from the end of the URI, which on Android is an id that need not hold the name. */
async function entriesOf(folder: Directory): Promise<{ name: string; uri: string }[]> {
  return DocumentTree ? DocumentTree.list(folder.uri) : folder.list();
}

function asPickedFolder(folder: Directory): PickedFolder {
  return {
    names: async () => (await entriesOf(folder)).map((entry) => entry.name),

    async copyIn(uri) {
      const file = new File(uri);
      const urisBefore = (await entriesOf(folder)).map((entry) => entry.uri);
      try {
        await file.copy(folder);
      } catch (error) {
        const added = (await entriesOf(folder)).filter((entry) => !urisBefore.includes(entry.uri));
        const partial = added.find((entry) => entry.name.normalize() === file.name.normalize());
        if (partial) new File(partial.uri).delete();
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
