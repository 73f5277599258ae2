import { setStringAsync } from 'expo-clipboard';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportFormat, Sharing } from '@/domain/services';

const FILE_TYPES: Record<ExportFormat, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  txt: { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' },
};

export const sharing: Sharing = {
  shareFile: (uri, format) => shareAsync(uri, FILE_TYPES[format]),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
