import type { Pickers } from '@/domain/services';

import { SAMPLE_PAGES } from '../samples/samplePages';
import { scannedPdf } from '../samples/samplePdf';
import { sampleJpeg } from './canvas';
import { download } from './downloads';
import { leaveInCache } from './files';
import { element, fileButton, showSystemDialog } from './systemDialog';

const USE_SAMPLE = 'Use a 20-page sample';

async function samplePdf(): Promise<File> {
  const jpegs = await Promise.all(
    SAMPLE_PAGES.map(async (page) => new Uint8Array(await (await sampleJpeg(page)).arrayBuffer())),
  );
  return new File([(await scannedPdf(jpegs, 20)) as BlobPart], 'पाठमाला.pdf');
}

export const pickers: Pickers = {
  async pickPdf() {
    const input = element('input', { type: 'file', accept: 'application/pdf' });
    input.addEventListener('change', () => input.form?.requestSubmit());
    const answer = await showSystemDialog({
      title: 'Files',
      message: "This stands in for the phone's file picker.",
      content: fileButton('Use my own PDF', input),
      buttons: [USE_SAMPLE, 'Cancel'],
    });
    const file = answer === USE_SAMPLE ? await samplePdf() : input.files?.[0];
    return file ? { uri: await leaveInCache('picker', file), name: file.name } : null;
  },

  // The browser's downloads folder, which renames a clashing file by itself.
  pickFolder: async () => ({ names: async () => [], copyIn: download }),
};
