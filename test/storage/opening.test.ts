import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { openNodeConnection } from '../../dev/node/sqlite';
import { startWithSession, statuses } from '../support/actions';
import { TestPhone } from '../support/testPhone';

async function phoneWithOnePage() {
  const phone = new TestPhone();
  const { session } = await startWithSession(phone);
  await phone.kill();
  return { phone, session, files: await phone.filesLeft() };
}

test('every page still loads after the storage root moves', async () => {
  const { phone, session } = await phoneWithOnePage();
  renameSync(phone.root, `${phone.root}-moved`);
  phone.root += '-moved';
  const app = await phone.start();
  await app.exporter.prepare(session);
  expect(await statuses(app, session.id)).toEqual(['done']);
});

test('a database that cannot be opened is left alone, and so are the images', async () => {
  const { phone, files } = await phoneWithOnePage();
  const damaged = readFileSync(phone.databasePath).fill(7, 0, 100);
  writeFileSync(phone.databasePath, damaged);
  await expect(phone.start()).rejects.toMatchObject({ message: 'file is not a database' });
  expect(readFileSync(phone.databasePath).equals(damaged)).toBe(true);
  expect(await phone.filesLeft()).toEqual(files);
});

test('losing the database does not cost the images', async () => {
  const { phone, files } = await phoneWithOnePage();
  rmSync(phone.databasePath);
  await phone.start();
  expect(await phone.filesLeft()).toEqual(files);
});

test('a database from a newer release is refused rather than misread', async () => {
  const { phone } = await phoneWithOnePage();
  await openNodeConnection(phone.databasePath).execAsync('PRAGMA user_version = 999');
  await expect(phone.start()).rejects.toThrow('newer version of Panna');
});
