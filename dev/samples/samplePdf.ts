import { PDFDocument } from 'pdf-lib/cjs';

import { SAMPLE_SIZE } from './drawSample';

/** A scanned book: pictures of pages, repeated in turn, with no text layer. */
export async function scannedPdf(jpegs: Uint8Array[], pageCount: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const images = await Promise.all(jpegs.map((jpeg) => pdf.embedJpg(jpeg)));
  const width = SAMPLE_SIZE.width / 2;
  const height = SAMPLE_SIZE.height / 2;
  for (let index = 0; index < pageCount; index++) {
    pdf.addPage([width, height]).drawImage(images[index % images.length], { width, height });
  }
  return pdf.save();
}
