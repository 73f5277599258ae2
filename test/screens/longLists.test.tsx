import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillLibrary } from '../support/fillLibrary';
import { TestPhone } from '../support/testPhone';
import { button, renderApp, type } from './renderApp';

const mountedRows = () => screen.getAllByRole('button', { name: /^Options for/ }).length;

async function openLongList(size, location) {
  const phone = new TestPhone();
  const sessionId = await fillLibrary(phone, size);
  const queries = [];
  phone.beforeCall = (name, [sql]) => name === 'getAllAsync' && queries.push(sql);
  const app = await renderApp(phone, location(sessionId));
  await waitFor(() => expect(mountedRows()).toBeGreaterThan(6));
  return { app, sessionId, queries };
}

const openLongSession = () => openLongList({ pageCount: 500 }, (sessionId) => `/session/${sessionId}`);
const LONG_LISTS = [
  ['a 500-page session', openLongSession],
  ['a 1,000-session library', () => openLongList({ sessionCount: 1000 }, () => '/')],
];

test.each(LONG_LISTS)('%s mounts only the rows near the screen', async (_list, open) => {
  await open();
  expect(mountedRows()).toBeLessThan(30);
});

test.each(LONG_LISTS)('%s loads no page text', async (_list, open) => {
  const { queries } = await open();
  expect(queries.join('\n')).toMatch(/FROM sessions/);
  expect(queries.join('\n')).not.toMatch(/\b(text|searchText)\b/);
});

test('one page finishing re-renders only its own tile', async () => {
  const { app, sessionId } = await openLongSession();
  const page = (await app.store.pages.list(sessionId))[1];
  // A tile asks for its thumbnail's address each time it renders.
  const { documentUri } = app.files;
  const thumbnails = new Set();
  app.files.documentUri = (path) => {
    if (path.includes('thumbnail')) thumbnails.add(path);
    return documentUri(path);
  };
  await app.store.ocr.finish(page, []);
  await button('Page 2, done, No text found');
  expect([...thumbnails]).toEqual([page.thumbnailPath]);
});

test('scrolling to the end of the results loads the rest', async () => {
  await openLongList({ sessionCount: 70 }, () => '/');
  await type('Search all pages', 'विद्यालय');
  fireEvent(await screen.findByText('Found on more than 50 pages'), 'endReached');
  expect(await screen.findByText('Found on 70 pages')).toBeOnTheScreen();
});
