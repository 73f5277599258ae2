import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';
import { sample, shuffledSubarray } from 'fast-check';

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

test('deleted text does not linger in the database file, in whatever order pages go', async () => {
  const phone = new TestPhone();
  const store = await phone.services().openStore();
  const wordOn = (position) => `गुप्त${position}शब्द`;
  const blocksAt = (position) => blocksFor(wordOn(position).repeat(1 + (position % 9)));
  const pages = await store.pages.list(await fillSession(store, { title: 'पाठ', pageCount: 300, blocksAt }));
  const [shuffled] = sample(shuffledSubarray(pages, { minLength: pages.length }), { seed: 1, numRuns: 1 });

  for (const page of shuffled) {
    const isInFile = () => readFileSync(phone.databasePath).includes(wordOn(page.position));
    expect(isInFile()).toBe(true);
    await store.pages.remove(page);
    expect(isInFile()).toBe(false);
  }
});
