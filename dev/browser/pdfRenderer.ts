import { createPdfiumRenderer, type Pdfium } from '../pdfium';
import { toJpeg, whiteCanvas } from './canvas';
import { files, writeBlob } from './files';
import { importServed, servedUrl } from './served';

async function loadPdfium(): Promise<Pdfium> {
  const { init } = await importServed<typeof import('@embedpdf/pdfium')>('pdfium.mjs');
  const api = await init({ locateFile: servedUrl });
  api.PDFiumExt_Init();
  return api as Pdfium;
}

export const pdfRenderer = createPdfiumRenderer({
  pdfium: loadPdfium(),
  read: files.read,
  async writeJpeg(rgba, target) {
    const context = whiteCanvas(target);
    context.putImageData(new ImageData(new Uint8ClampedArray(rgba), target.width), 0, 0);
    await writeBlob(target.uri, await toJpeg(context, target.quality));
  },
});
