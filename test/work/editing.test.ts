import { expect, test } from '@jest/globals';

import { deletePage } from '@/work/pageActions';

import { blocksFor, FAKE_RECOGNIZERS } from '../../dev/fakeRecognizers';
import { heldRecognizer, readingEnds, startWithSession } from '../support/actions';
import { TestPhone } from '../support/testPhone';
import { startReading } from './startReading';

async function rerunEditedPage(recognizer) {
  const phone = new TestPhone();
  const started = await startWithSession(phone);
  await started.store.pages.saveText(started.page, 'मेरा सुधार');
  phone.recognizer = recognizer;
  await started.store.ocr.rerun(started.page);
  return { ...started, phone, recognizer };
}

test('an edit saved while the page is being read is not overwritten', async () => {
  const { app, store, page, recognizer } = await startReading(1);
  await store.pages.saveText(page, 'मेरा सुधार');
  await recognizer.answer('मशीन का पाठ');
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ text: 'मेरा सुधार', edited: true, ocrStatus: 'done' });
});

test('re-running OCR replaces the text and the blocks, and clears "edited"', async () => {
  const { app, store, page, recognizer } = await rerunEditedPage(heldRecognizer());
  await recognizer.answer('नया पाठ');
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ text: 'नया पाठ', edited: false });
  expect(await store.pages.blocks(page.id)).toEqual(blocksFor('नया पाठ'));
});

test('an edit saved after asking for a re-run outlasts it', async () => {
  const { app, store, page, recognizer } = await rerunEditedPage(heldRecognizer());
  await store.pages.saveText(page, 'दूसरा सुधार');
  await recognizer.answer('नया पाठ');
  await readingEnds(app);
  expect((await store.pages.get(page.id)).text).toBe('दूसरा सुधार');
});

test('a failed re-run keeps the old text', async () => {
  const { app, store, page } = await rerunEditedPage(FAKE_RECOGNIZERS.error);
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ text: 'मेरा सुधार', edited: true, ocrStatus: 'failed' });
});

test('Retry, which does not ask, keeps the edits', async () => {
  const { phone, app, store, page } = await rerunEditedPage(FAKE_RECOGNIZERS.error);
  await readingEnds(app);
  phone.recognizer = FAKE_RECOGNIZERS.fixed;
  await store.ocr.retry([page]);
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ text: 'मेरा सुधार', ocrStatus: 'done' });
});

test('a page moved while it is being read gets its own text', async () => {
  const { app, store, page, recognizer } = await startReading(2);
  await store.pages.move(page, 1);
  await recognizer.answer('पहला');
  await recognizer.answer('दूसरा');
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ position: 1, text: 'पहला' });
});

test('a sideways page deleted while it is being read leaves no text or file', async () => {
  const { phone, app, store, page, recognizer } = await startReading(1);
  await deletePage(app, page);
  await recognizer.answer('भूत', 1);
  await readingEnds(app);
  expect(await store.search('भूत', 1)).toEqual([]);
  expect(await phone.filesLeft()).toEqual([]);
});
