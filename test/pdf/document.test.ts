import { expect, test } from '@jest/globals';

import { highlightOf, openWithPdfJs } from '../support/pdfReaders';
import { makePdf } from './makePdf';

const PHOTO = { size: { width: 2000, height: 1000 }, sizeInPoints: null };

test.each(['Scan 07/01/2027 19:36', '../पाठ १', '<a&b>', 'क'.repeat(80)])(
  'the title %j is kept exactly',
  async (title) => {
    expect(openWithPdfJs(await makePdf({}, { title }))).toMatchObject({ title, metadata: { 'dc:title': title } });
  },
);

test('the file declares itself PDF/A-2b', async () => {
  expect(openWithPdfJs(await makePdf()).metadata).toMatchObject({ 'pdfaid:part': '2', 'pdfaid:conformance': 'B' });
});

test('Original gives an imported page its true size', async () => {
  const pdf = await makePdf({ sizeInPoints: { width: 612, height: 792 } });
  expect(openWithPdfJs(pdf).pages[0]).toMatchObject({ width: 612, height: 792 });
});

test('Original gives a photo a long side of 297 mm', async () => {
  expect(openWithPdfJs(await makePdf(PHOTO)).pages[0]).toMatchObject({ width: 842, height: 421 });
});

test('A4 paper is 210 by 297 mm', async () => {
  expect(openWithPdfJs(await makePdf(PHOTO, { pageSize: 'a4' })).pages[0]).toMatchObject({ width: 595, height: 842 });
});

test('on A4 the text follows the fitted image, not the paper', async () => {
  const blocks = [{ text: 'कमल', x: 0, y: 0, w: 1, h: 0.05, line: 0 }];
  const pdf = await makePdf({ ...PHOTO, blocks, text: 'कमल' }, { pageSize: 'a4' });
  expect(await highlightOf(pdf, 'कमल')).toEqual({ left: 0, right: 595, bottom: 555, top: 570 });
});

test('every cross-reference points at its object, so no reader has to repair the file', async () => {
  const file = (await makePdf()).toString('latin1');
  const table = file.slice(Number(file.match(/startxref\n(\d+)/)[1]));
  const objects = [...table.matchAll(/(\d{10}) 00000 n \n/g)].map(([, offset]) => parseInt(file.slice(Number(offset))));
  expect(table).toMatch(`xref\n0 ${objects.length + 1}\n`);
  expect(objects).toEqual(objects.map((_, index) => index + 1));
});
