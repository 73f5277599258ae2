import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { pdfShortfalls } from '@/domain/exportRules';

import { FIXED_TEXT } from '../../dev/fakeRecognizers';
import { SAMPLE_PAGES } from '../../dev/samples/samplePages';
import { readingEnds, scan, startWithSession, upTo } from '../support/actions';
import { openWithPdfJs, readWithPdfium } from '../support/pdfReaders';
import { blankPicture, grainyPicture, printedPage } from '../support/pictures';
import { TestPhone } from '../support/testPhone';
import { startReading } from './startReading';

const READ_TEXT = FIXED_TEXT.replace('\n', ' ');

async function startExporting(pictures) {
  const phone = new TestPhone();
  const started = await startWithSession(phone, pictures);
  async function share(format = 'pdf') {
    await started.app.exporter.run(started.session, format, 'share');
    return phone.sharedFiles.at(-1)?.bytes;
  }
  const exportFiles = async () => (await phone.filesLeft()).filter((path) => path.startsWith('cache'));
  const storedImage = (page) => readFileSync(started.app.files.documentUri(page.imagePath));
  return { ...started, phone, share, exportFiles, storedImage };
}

test('a PDF follows the order of the pages and their corrections', async () => {
  const { store, pages, share } = await startExporting(2);
  await store.pages.saveText(pages[1], 'हमारा विद्यालय');
  await store.pages.move(pages[1], 0);
  expect(await readWithPdfium(await share())).toEqual(['हमारा विद्यालय', READ_TEXT]);
});

test("a text file has each page's text under its number", async () => {
  const { store, pages, share } = await startExporting(2);
  await store.pages.saveText(pages[1], 'दूसरा');
  expect(String(await share('txt'))).toBe(`--- Page 1 ---\n${FIXED_TEXT}\n\n--- Page 2 ---\nदूसरा\n\n`);
});

test("a PDF takes the session's title and its most common language", async () => {
  const { phone, app, store, session, share } = await startExporting(1);
  await store.settings.update({ defaultLanguage: 'mr' });
  await scan(phone, app, [blankPicture(), blankPicture()], { sessionId: session.id });
  await readingEnds(app);
  expect(openWithPdfJs(await share())).toMatchObject({ title: session.title, language: 'mr' });
});

test('the page size setting takes effect', async () => {
  const { store, share } = await startExporting(1);
  await store.settings.update({ pageSize: 'a4' });
  expect(openWithPdfJs(await share()).pages).toMatchObject([{ width: 595, height: 842 }]);
});

test('high quality copies the stored bytes, so 4 MB of images make a PDF under 4.5 MB', async () => {
  const { pages, share, storedImage } = await startExporting(upTo(10).fill(await grainyPicture(400_000)));
  const pdf = await share();
  expect(10 * storedImage(pages[0]).length).toBeGreaterThan(4e6);
  expect(pdf.includes(storedImage(pages[0]))).toBe(true);
  expect(pdf.length).toBeLessThan(4.5e6);
});

test('each lower quality makes a smaller PDF and leaves the stored image alone', async () => {
  const { store, page, share, storedImage } = await startExporting([printedPage(SAMPLE_PAGES[0]), blankPicture()]);
  const before = storedImage(page);
  const sizeAt = (jpegQuality) => store.settings.update({ jpegQuality }).then(async () => (await share()).length);
  expect(await sizeAt('medium')).toBeLessThan(await sizeAt('high'));
  expect(await sizeAt('low')).toBeLessThan(await sizeAt('medium'));
  expect(storedImage(page).equals(before)).toBe(true);
});

test('a failed page is exported as image only', async () => {
  const { store, pages, share } = await startExporting(2);
  await store.ocr.fail(pages[0], 'No memory');
  expect(await readWithPdfium(await share())).toEqual(['', READ_TEXT]);
});

test('text that the user typed on a failed page is exported', async () => {
  const { store, page, share } = await startExporting(1);
  await store.ocr.fail(page, 'No memory');
  await store.pages.saveText(page, 'मैंने लिखा');
  expect(await readWithPdfium(await share())).toEqual(['मैंने लिखा']);
});

test('a page that has lost its image keeps its place and its text', async () => {
  const { app, session, pages, share } = await startExporting(2);
  rmSync(app.files.documentUri(pages[0].imagePath));
  await app.exporter.prepare(session);
  expect(await readWithPdfium(await share())).toEqual([READ_TEXT, READ_TEXT]);
});

test('the user is told beforehand which pages will lack text or an image', async () => {
  const { app, store, session, pages } = await startExporting(5);
  for (const position of [0, 1, 3]) await store.ocr.fail(pages[position], 'No memory');
  rmSync(app.files.documentUri(pages[4].imagePath));
  await app.exporter.prepare(session);
  expect(pdfShortfalls(await store.pages.list(session.id))).toEqual([
    'Pages 1–2, 4 will be image only, with no text to search.',
    'Page 5: image missing. The PDF gets a blank page there, with any text it had.',
  ]);
});

test('export is blocked while a page is being read', async () => {
  const { app, store, sessionId } = await startReading(2);
  await app.exporter.run(await store.sessions.get(sessionId), 'pdf', 'share');
  expect(app.exporter.job.getState()).toMatchObject({
    state: 'failed',
    failure: expect.stringMatching(/^2 pages still to be read/),
  });
});

test('progress rises a page at a time', async () => {
  const { app, share } = await startExporting(4);
  const progress = new Set();
  app.exporter.job.subscribe((job) => progress.add(job.progress));
  await share();
  expect([...progress]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('a cancelled export shares nothing and leaves no file', async () => {
  const { app, share, exportFiles } = await startExporting(4);
  app.exporter.job.subscribe((job) => job?.progress === 0.5 && app.exporter.cancel());
  expect(await share()).toBeUndefined();
  expect(await exportFiles()).toEqual([]);
});

test('a failed export names the page and leaves no file', async () => {
  const { app, pages, share, exportFiles } = await startExporting(2);
  writeFileSync(app.files.documentUri(pages[1].imagePath), 'not a picture');
  await share();
  expect(app.exporter.job.getState().failure).toBe("Page 2 couldn't be exported");
  expect(await exportFiles()).toEqual([]);
});

test.each([0, 30, 50])(
  'a disk that fills after %i writes says "Storage full" and leaves no file',
  async (writesThatFit) => {
    const { app, share, exportFiles } = await startExporting(5);
    const { create } = app.files;
    let writes = 0;
    function write() {
      if (writes++ >= writesThatFit) throw new Error('write failed: ENOSPC');
    }
    app.files.create = async (uri) => ({ ...(await create(uri)), write });
    await share();
    expect(app.exporter.job.getState().failure).toBe('Storage full');
    expect(await exportFiles()).toEqual([]);
  },
);

test('a shared file stays for the app that it went to', async () => {
  const { share, exportFiles } = await startExporting(1);
  await share();
  expect(await exportFiles()).toEqual([expect.stringMatching(/पाठ\.pdf$/)]);
});

test('saving to a folder twice keeps both files', async () => {
  const { phone, app, session } = await startExporting(1);
  await app.exporter.run(session, 'pdf', 'folder');
  await app.exporter.run(session, 'pdf', 'folder');
  expect(readdirSync(phone.chosenFolder).sort()).toEqual(['पाठ (2).pdf', 'पाठ.pdf']);
});
