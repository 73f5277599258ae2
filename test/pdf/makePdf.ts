import { randomUUID } from 'node:crypto';

import { startPdf } from '@/pdf/pdfWriter';

import { blocksFor } from '../../dev/fakeRecognizers';
import { blankPicture } from '../support/pictures';

/** A PDF of one page, 1000 points square unless told otherwise. `read` is what OCR found, before any correction. */
export async function makePdf({ read = 'पाठ', text = read, blocks = blocksFor(read), ...page } = {}, options = {}) {
  const pieces = [];
  const pdf = startPdf((bytes) => pieces.push(bytes), {
    title: 'पाठ',
    language: 'hi',
    pageSize: 'original',
    id: randomUUID(),
    createdAt: new Date(),
    ...options,
  });
  const size = { width: 1000, height: 1000 };
  await pdf.addPage({ jpeg: await blankPicture(), size, sizeInPoints: size, blocks, text, ...page });
  pdf.finish();
  return Buffer.concat(pieces);
}
