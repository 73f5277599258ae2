import { rmSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { remarkOn } from '@/domain/page';

import { FAKE_RECOGNIZERS, FIXED_TEXT } from '../../dev/fakeRecognizers';
import { heldRecognizer, readingEnds, scan, startWithSession, statuses, until, upTo } from '../support/actions';
import { numberedPicture } from '../support/pictures';
import { TestPhone } from '../support/testPhone';
import { startReading } from './startReading';

test('pages go from queued through processing to done, one at a time', async () => {
  const { app, sessionId, recognizer } = await startReading(3);
  await recognizer.answer('एक');
  await recognizer.isReading();
  expect(await statuses(app, sessionId)).toEqual(['done', 'processing', 'queued']);
});

test('progress counts the page being read among all those of the run', async () => {
  const { app, recognizer } = await startReading(3);
  await recognizer.answer('एक');
  await recognizer.isReading();
  expect(app.queue.status.getState().progress).toEqual({ current: 2, total: 3 });
});

test('the screen stays awake only while there is something to read', async () => {
  const { phone, app, recognizer } = await startReading(1);
  expect(phone.wakeLocks).toBe(1);
  await recognizer.answer('एक');
  await readingEnds(app);
  expect(phone.wakeLocks).toBe(0);
});

test('the open session is read first', async () => {
  const { phone, app, recognizer } = await startReading(2);
  const open = await scan(phone, app, [numberedPicture(1)]);
  app.queue.prefer(open.sessionId);
  await recognizer.answer('एक');
  await recognizer.isReading();
  expect(await statuses(app, open.sessionId)).toEqual(['processing']);
});

test('no page is started while the queue is paused', async () => {
  const { app, sessionId, recognizer } = await startReading(2);
  const whilePaused = await app.queue.pauseWhile(async () => {
    await recognizer.answer('एक');
    await until(() => app.queue.status.getState().progress === null);
    return statuses(app, sessionId);
  });
  await recognizer.isReading();
  expect(whilePaused).toEqual(['done', 'queued']);
});

test('an empty result is done, with "No text found"', async () => {
  const { page } = await startWithSession(new TestPhone({ recognizer: FAKE_RECOGNIZERS.empty }));
  expect([page.ocrStatus, remarkOn(page)]).toEqual(['done', 'No text found']);
});

test('an error fails the page with its message', async () => {
  const { page } = await startWithSession(new TestPhone({ recognizer: FAKE_RECOGNIZERS.error }));
  expect(page).toMatchObject({ ocrStatus: 'failed', ocrError: 'The model ran out of memory' });
});

test('Retry reads a failed page again', async () => {
  const phone = new TestPhone({ recognizer: FAKE_RECOGNIZERS.error });
  const { app, store, page } = await startWithSession(phone);
  phone.recognizer = FAKE_RECOGNIZERS.fixed;
  await store.ocr.retry([page]);
  await readingEnds(app);
  expect(await store.pages.get(page.id)).toMatchObject({ ocrStatus: 'done', ocrError: null, text: FIXED_TEXT });
});

test('a page whose file is gone fails with "Image missing"', async () => {
  const { app, store, page } = await startWithSession(new TestPhone());
  rmSync(app.files.documentUri(page.imagePath));
  await store.ocr.rerun(page);
  await readingEnds(app);
  expect(remarkOn(await store.pages.get(page.id))).toBe('Image missing');
});

test('five pages that were waiting at a kill all finish after a restart', async () => {
  const { phone, sessionId } = await startReading(5);
  phone.recognizer = FAKE_RECOGNIZERS.fixed;
  const app = await phone.start();
  await readingEnds(app);
  expect(await statuses(app, sessionId)).toEqual(upTo(5).fill('done'));
});

test('a page that takes the app down three times fails, and the next one is read', async () => {
  const { phone, sessionId } = await startReading(2);
  let app;
  for (let restart = 0; restart < 3; restart++) {
    phone.recognizer = heldRecognizer();
    app = await phone.start();
    await phone.recognizer.isReading();
  }
  expect(await statuses(app, sessionId)).toEqual(['failed', 'processing']);
});

test('a queue that cannot write says why, and carries on when resumed', async () => {
  const { phone, app, sessionId, recognizer } = await startReading(1);
  phone.beforeCall = (name) => {
    if (name === 'runAsync') throw new Error('database or disk is full');
  };
  await recognizer.answer('एक');
  await until(() => app.queue.status.getState().stalledBy === 'Storage full');
  phone.beforeCall = () => {};
  app.queue.resume();
  await recognizer.answer('एक');
  await readingEnds(app);
  expect(await statuses(app, sessionId)).toEqual(['done']);
});
