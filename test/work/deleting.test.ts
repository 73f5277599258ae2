import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { storageUsed } from '@/work/housekeeping';
import { deletePage, deleteSession } from '@/work/pageActions';

import { blocksFor } from '../../dev/fakeRecognizers';
import { fillSession } from '../../dev/node/fillSession';
import { startWithSession } from '../support/actions';
import { TestPhone } from '../support/testPhone';

test('deleting the last page leaves an empty session and no file', async () => {
  const phone = new TestPhone();
  const { app, store, page } = await startWithSession(phone);
  await deletePage(app, page);
  expect(await store.sessions.list()).toMatchObject([{ pageCount: 0, thumbnailPath: null }]);
  expect(await phone.filesLeft()).toEqual([]);
});

test('after deleting a session and restarting, no page, scanner, picker or export file is left', async () => {
  const phone = new TestPhone();
  const { app, session } = await startWithSession(phone, 30);
  await app.pickers.pickPdf();
  await app.exporter.run(session, 'pdf', 'share');
  await deleteSession(app, session.id);
  await phone.start();
  expect(await phone.filesLeft()).toEqual([]);
});

test('deleting a session gives back all the storage that it took', async () => {
  const phone = new TestPhone();
  const whenEmpty = await storageUsed(await phone.start());
  const { app, session } = await startWithSession(phone, 30);
  expect(await storageUsed(app)).toBeGreaterThan(whenEmpty);
  await deleteSession(app, session.id);
  expect(await storageUsed(app)).toBe(whenEmpty);
});

test('deleted text does not linger in the database file, even among the pages of other sessions', async () => {
  const phone = new TestPhone();
  const app = await phone.start();
  const fill = (word) =>
    fillSession(app.store, {
      title: word,
      pageCount: 5,
      blocksAt: (position) => blocksFor(`${word} `.repeat(20 + 70 * position)),
    });
  const secrets = [];
  await app.queue.pauseWhile(async () => {
    while (secrets.length < 20) {
      secrets.push(await fill('गोपनीय'));
      await fill('साधारण');
    }
  });
  expect(readFileSync(phone.databasePath).includes('गोपनीय')).toBe(true);
  for (const sessionId of secrets) await deleteSession(app, sessionId);
  expect(readFileSync(phone.databasePath).includes('गोपनीय')).toBe(false);
});
