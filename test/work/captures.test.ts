import { expect, test } from '@jest/globals';
import sharp from 'sharp';

import { describeSave } from '@/domain/saveReport';
import { openOnce } from '@/shell/openOnce';

import { capture, newSession, pageNumbers, readingEnds, scan, startWithSession, upTo } from '../support/actions';
import { fillLibrary } from '../support/fillLibrary';
import { blankPicture, numberedPicture } from '../support/pictures';
import { TestPhone } from '../support/testPhone';

test('captures leave the scanner for app storage before a session is chosen', async () => {
  const phone = new TestPhone();
  await capture(phone, await phone.start(), [blankPicture()]);
  expect(await phone.filesLeft()).toEqual([expect.stringMatching(/^documents.captures/)]);
});

test('a capture is stored upright, without metadata and at most 4096 px long', async () => {
  const sideways = sharp(await blankPicture(5000, 100))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { app, page } = await startWithSession(new TestPhone(), [sideways]);
  const { width, height, exif } = await sharp(app.files.documentUri(page.imagePath)).metadata();
  expect({ width, height, exif }).toEqual({ width: 82, height: 4096, exif: undefined });
});

test('a scanned page takes the default language', async () => {
  const phone = new TestPhone();
  await (await phone.start()).store.settings.update({ defaultLanguage: 'ne' });
  expect((await startWithSession(phone)).page.language).toBe('ne');
});

test('three batches of ten make thirty pages in capture order', async () => {
  const phone = new TestPhone();
  const { app, session } = await startWithSession(phone, 10);
  await scan(phone, app, upTo(20, 11).map(numberedPicture), { sessionId: session.id });
  await scan(phone, app, upTo(30, 21).map(numberedPicture), { sessionId: session.id });
  expect(await pageNumbers(app, session.id)).toEqual(upTo(30));
});

test('an empty capture costs only its own page, and the user is told which', async () => {
  const phone = new TestPhone();
  const app = await phone.start();
  const { sessionId, report } = await scan(phone, app, upTo(7).map(numberedPicture).with(5, ''));
  expect(await pageNumbers(app, sessionId)).toEqual([1, 2, 3, 4, 5, 7]);
  expect(describeSave(report)).toBe('Saved 6 of 7 pages. Capture 6 came out damaged and must be scanned again.');
});

test('a capture that fails for no known reason is kept, and holds up no other', async () => {
  const phone = new TestPhone();
  const app = await phone.start();
  await capture(phone, app, upTo(3).map(numberedPicture));
  const second = app.captures.paths[1];
  phone.beforeCall = (name, [source]) => {
    if (name === 'writeJpeg' && source.endsWith(second)) throw new Error('Out of memory');
  };
  expect(describeSave(await app.captures.saveTo(newSession()))).toBe(
    "Saved 2 of 3 pages. Capture 2 couldn't be saved.",
  );
  expect(app.captures.paths).toEqual([second]);
});

test('on a full disk no page or session is created', async () => {
  const phone = new TestPhone({ freeBytes: 1000 });
  const app = await phone.start();
  const { report } = await scan(phone, app, [blankPicture()]);
  expect(describeSave(report)).toBe('Storage full. Saved 0 of 1 page.');
  expect(await app.store.sessions.list()).toEqual([]);
});

test('captures that a full disk stopped can be saved once there is room', async () => {
  const phone = new TestPhone();
  const app = await phone.start();
  let imagesThatFit = 2;
  phone.beforeCall = (name) => {
    if (name === 'writeJpeg' && imagesThatFit-- === 0) throw new Error('write failed: ENOSPC');
  };
  const { sessionId, report } = await scan(phone, app, upTo(3).map(numberedPicture));
  expect(report).toMatchObject({ saved: 1, stoppedBy: 'Storage full' });
  await app.captures.saveTo({ sessionId });
  expect(await pageNumbers(app, sessionId)).toEqual([1, 2, 3]);
});

test('pages past the 500th can go to a new session', async () => {
  const phone = new TestPhone();
  const sessionId = await fillLibrary(phone, { pageCount: 499 });
  const app = await phone.start();
  const { report } = await scan(phone, app, upTo(3).map(numberedPicture), { sessionId });
  expect(describeSave(report)).toBe('A session holds at most 500 pages. Saved 1 of 3 pages.');
  const overflow = newSession();
  await app.captures.saveTo(overflow);
  expect(await pageNumbers(app, overflow.sessionId)).toEqual([2, 3]);
});

test('after a kill, captures are pending again in order, even those still with the scanner', async () => {
  const phone = new TestPhone();
  await capture(phone, await phone.start(), upTo(11).map(numberedPicture));
  await phone.leaveInCache('scanner', [numberedPicture(12)]);
  const app = await phone.start();
  const destination = newSession();
  await app.captures.saveTo(destination);
  expect(await pageNumbers(app, destination.sessionId)).toEqual(upTo(12));
});

test('a scan that never returns, because the window was recreated, is collected and read', async () => {
  const phone = new TestPhone();
  const open = openOnce(phone.services());
  void (await open()).queue.pauseWhile(() => new Promise(() => {}));
  await phone.leaveInCache('scanner', [blankPicture()]);
  const app = await open();
  await app.captures.saveTo(newSession());
  await readingEnds(app);
  expect(await app.store.search('विद्यालय', 1)).toHaveLength(1);
});

test('discarding captures leaves no file', async () => {
  const phone = new TestPhone();
  const app = await phone.start();
  await capture(phone, app, [blankPicture()]);
  await app.captures.discard();
  expect(await phone.filesLeft()).toEqual([]);
});
