import { rmSync, writeFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { FAKE_RECOGNIZERS } from '../../dev/fakeRecognizers';
import { startWithSession } from '../support/actions';
import { TestPhone } from '../support/testPhone';
import { button, renderApp, tap } from './renderApp';

test('a database that cannot be opened is explained', async () => {
  const phone = new TestPhone();
  writeFileSync(phone.databasePath, 'not a database '.repeat(100));
  await renderApp(phone);
  expect(screen.getByText("Your library can't be opened")).toBeOnTheScreen();
});

test("a failed page is described without the engine's own words", async () => {
  const phone = new TestPhone({ recognizer: FAKE_RECOGNIZERS.error });
  const { session } = await startWithSession(phone);
  await renderApp(phone, `/session/${session.id}`);
  expect(await button("Page 1, failed, Couldn't be read")).toBeOnTheScreen();
});

test('a page whose image has gone is marked when it comes on screen', async () => {
  const phone = new TestPhone();
  const { app, session, page } = await startWithSession(phone);
  rmSync(app.files.documentUri(page.imagePath));
  await renderApp(phone, `/session/${session.id}`);
  expect(await button('Page 1, failed, Image missing')).toBeOnTheScreen();
});

test("a locked PDF can't be opened", async () => {
  await renderApp(new TestPhone({ pdfRenderer: { pageCount: () => Promise.reject(new Error('password required')) } }));
  await tap('Import PDF');
  expect(await screen.findByText("This PDF can't be opened.")).toBeOnTheScreen();
});

test('a 300-page PDF shows the cap before Process is tapped', async () => {
  await renderApp(new TestPhone());
  await tap('Import PDF');
  expect(await screen.findByText('Import at most 200 pages at a time. This range has 300.')).toBeOnTheScreen();
});
