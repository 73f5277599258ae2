import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { capture, upTo } from '../support/actions';
import { fillLibrary } from '../support/fillLibrary';
import { numberedPicture } from '../support/pictures';
import { TestPhone } from '../support/testPhone';
import { button, renderApp, tap } from './renderApp';

const pictures = (count) => upTo(count).map(numberedPicture);

test('Back on the session chooser asks before discarding', async () => {
  const phone = new TestPhone({ nextScan: pictures(20) });
  const app = await renderApp(phone);
  await tap('Scan');
  await screen.findByText('Save 20 pages');
  phone.backInterceptors.at(-1)();
  expect(await screen.findByText('Discard 20 pages?')).toBeOnTheScreen();
  expect(app.captures.paths).toHaveLength(20);
});

test('captures that a kill left unsaved are offered at the next start', async () => {
  const phone = new TestPhone();
  await capture(phone, await phone.start(), pictures(5));
  await renderApp(phone);
  expect(await screen.findByText('Save 5 pages')).toBeOnTheScreen();
});

test('a scanner that will not open is explained, and a plain photo takes its place', async () => {
  await renderApp(new TestPhone({ nextScan: new Error('document scan error'), nextPhotos: pictures(1) }));
  await tap('Scan');
  await screen.findByText(/Google Play services/);
  await tap('Take a plain photo');
  await tap('Done');
  await tap('New session');
  expect(await button('Page 1, done')).toBeOnTheScreen();
});

test('the user is told about a damaged capture', async () => {
  await renderApp(new TestPhone({ nextScan: pictures(7).with(5, '') }));
  await tap('Scan');
  await tap('New session');
  expect(await screen.findByText(/^Saved 6 of 7 pages. Capture 6/)).toBeOnTheScreen();
});

test('a scan can go to an existing session', async () => {
  const phone = new TestPhone({ nextScan: pictures(1) });
  await fillLibrary(phone, { pageCount: 2 });
  await renderApp(phone);
  await tap('New');
  await tap('Scan');
  await screen.findByText('Or add to a session');
  await tap(/Book 1/);
  expect(await button('Page 3, done')).toBeOnTheScreen();
});

test('pages added to a nearly full session that do not fit are offered a new one', async () => {
  const phone = new TestPhone({ nextScan: pictures(3) });
  await renderApp(phone, `/session/${await fillLibrary(phone, { pageCount: 499 })}`);
  await tap('Add pages');
  await tap('Scan');
  await screen.findByText('A session holds at most 500 pages. Saved 1 of 3 pages. 2 pages still to save.');
  await tap('New session');
  expect(await screen.findByText('2 pages')).toBeOnTheScreen();
});

test('on a full disk the captures can be put off, so that the user can make room', async () => {
  await renderApp(new TestPhone({ nextScan: pictures(2), freeBytes: 0 }));
  await tap('Scan');
  await tap('New session');
  await screen.findByText(/^Storage full/);
  await tap('Later');
  expect(await screen.findByText('2 scanned pages not in a session yet.')).toBeOnTheScreen();
});
