import { readFile } from 'node:fs/promises';

import { expect, test } from '@jest/globals';
import { degrees, PDFDocument } from 'pdf-lib/cjs';
import sharp from 'sharp';

import { rotatePage } from '@/work/pageActions';
import { importPdf, openPdf } from '@/work/pdfImport';

import { withFolders } from '../../dev/node/files';
import { createNodeRecognizer } from '../../dev/node/recognizer';
import { createPdfiumRenderer } from '../../dev/pdfium';
import { SAMPLE_PAGES } from '../../dev/samples/samplePages';
import { scannedPdf } from '../../dev/samples/samplePdf';
import { newSession, readingEnds, startWithSession } from '../support/actions';
import { loadPdfium } from '../support/pdfReaders';
import { printedPage } from '../support/pictures';
import { TestPhone } from '../support/testPhone';

const pdfRenderer = createPdfiumRenderer({
  pdfium: loadPdfium(),
  read: readFile,
  writeJpeg: async (rgba, { uri, width, height }) =>
    sharp(rgba, { raw: { width, height, channels: 4 } }).toFile(await withFolders(uri)),
});

async function runImport(app, { from = 1, to = from, destination = newSession(), cancelAfter = Infinity } = {}) {
  const pdf = await openPdf(app, await app.pickers.pickPdf());
  const controller = new AbortController();
  const onProgress = (imported) => imported === cancelAfter && controller.abort();
  const report = await importPdf(
    app,
    { pdf, range: { from, to }, language: 'sa', destination },
    { signal: controller.signal, onProgress },
  );
  await readingEnds(app);
  return { report, pages: await app.store.pages.list(destination.sessionId) };
}

test('imported pages remember their file, page number and chosen language', async () => {
  const { pages } = await runImport(await new TestPhone().start(), { from: 5, to: 8 });
  expect(pages).toMatchObject(
    [5, 6, 7, 8].map((sourcePdfPage) => ({ source: 'pdf', sourcePdfName: 'book.pdf', sourcePdfPage, language: 'sa' })),
  );
});

test('an import into a session follows its pages', async () => {
  const { app, session } = await startWithSession(new TestPhone());
  const { pages } = await runImport(app, { destination: { sessionId: session.id } });
  expect(pages.map((page) => page.source)).toEqual(['camera', 'pdf']);
});

test('a cancelled import keeps the pages so far and says how many', async () => {
  const { report, pages } = await runImport(await new TestPhone().start(), { to: 9, cancelAfter: 2 });
  expect(report).toEqual({ imported: 2, stoppedBy: 'Import cancelled' });
  expect(pages).toHaveLength(2);
});

test('a page that cannot be rendered stops the import and is named', async () => {
  const phone = new TestPhone();
  phone.beforeCall = (name, [, pageNumber]) => {
    if (name === 'renderPage' && pageNumber === 7) throw new Error('cannot load page');
  };
  const { report } = await runImport(await phone.start(), { from: 5, to: 9 });
  expect(report).toEqual({ imported: 2, stoppedBy: "Page 7 couldn't be imported" });
});

test('rotating an imported page turns its paper size too', async () => {
  const app = await new TestPhone().start();
  const [page] = (await runImport(app)).pages;
  await rotatePage(app, page, 3);
  expect((await app.store.pages.get(page.id)).sizeInPoints).toEqual({ width: 300, height: 20 });
});

test.each([
  ['an empty file', ''],
  ['a file that is no PDF', 'नमस्ते'],
  ['a truncated PDF', '%PDF-1.7\n1 0 obj\n<< /Type /Catalog /Pag'],
])('%s cannot be opened and leaves nothing', async (_kind, bytes) => {
  const phone = new TestPhone({ pdfRenderer, nextPdf: { name: 'bad.pdf', bytes } });
  const app = await phone.start();
  expect(await openPdf(app, await app.pickers.pickPdf())).toBeNull();
  expect(await phone.filesLeft()).toEqual([]);
});

test('a page is imported cropped and rotated, at twice its size', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage([600, 800]).setCropBox(50, 50, 300, 400);
  pdf.getPage(0).setRotation(degrees(90));
  const phone = new TestPhone({ pdfRenderer, nextPdf: { name: 'turned.pdf', bytes: pdf.save() } });
  const { pages } = await runImport(await phone.start());
  expect(pages).toMatchObject([{ width: 800, height: 600, sizeInPoints: { width: 400, height: 300 } }]);
});

test("a PDF whose own text is a legacy font's Latin codes is read from its pixels", async () => {
  const pdf = await PDFDocument.load(await scannedPdf([new Uint8Array(await printedPage(SAMPLE_PAGES[0]))], 1));
  pdf.getPage(0).drawText('gekjk fo|ky;', { x: 55, y: 635, opacity: 0 });
  const recognizer = createNodeRecognizer({ threads: 1 });
  const app = await new TestPhone({
    pdfRenderer,
    recognizer,
    nextPdf: { name: 'legacy.pdf', bytes: pdf.save() },
  }).start();
  const [page] = (await runImport(app)).pages;
  expect((await app.store.pages.get(page.id)).text).toMatch(/^हमारा विद्यालय\n[^a-z]+$/);
});
