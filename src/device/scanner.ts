import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import DocumentScanner from 'react-native-document-scanner-plugin';

import type { Scanner } from '@/domain/services';

function filesIn(folder: Directory): File[] {
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

export const scanner: Scanner = {
  requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,

  scan: async () => (await DocumentScanner.scanDocument()).scannedImages ?? [],

  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images', quality: 1 });
    return assets?.map((asset) => asset.uri) ?? [];
  },

  async unclaimedCaptures() {
    const fromAndroidScanner = filesIn(new Directory(Paths.cache, 'mlkit_docscan_ui_client'));
    const fromIosScanner = filesIn(Paths.document).filter((file) => file.name.startsWith('DOCUMENT_SCAN_'));
    const fromCamera = filesIn(new Directory(Paths.cache, 'ImagePicker'));
    const found = [...fromAndroidScanner, ...fromIosScanner, ...fromCamera];

    // Android's camera is handed an empty file to fill, which stays behind if the app is killed meanwhile.
    const empty = found.filter((file) => file.size === 0);
    empty.forEach((file) => file.delete());
    return found
      .filter((file) => !empty.includes(file))
      .sort((first, second) => (first.lastModified ?? 0) - (second.lastModified ?? 0))
      .map((file) => file.uri);
  },
};
