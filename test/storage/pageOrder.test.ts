import { expect, test } from '@jest/globals';

import { pageNumbers, startWithSession } from '../support/actions';
import { TestPhone } from '../support/testPhone';

test.each([
  [0, 2, [2, 3, 1, 4]],
  [3, 1, [1, 4, 2, 3]],
  [1, 1, [1, 2, 3, 4]],
])('moving the page at %i to %i gives %j', async (from, to, order) => {
  const { app, session, pages } = await startWithSession(new TestPhone(), 4);
  await app.store.pages.move(pages[from], to);
  expect(await pageNumbers(app, session.id)).toEqual(order);
});

test("a session's thumbnail is that of whichever page is first", async () => {
  const { store, session, pages } = await startWithSession(new TestPhone(), 2);
  await store.pages.move(pages[1], 0);
  expect((await store.sessions.get(session.id)).thumbnailPath).toBe(pages[1].thumbnailPath);
});

test('writes made at the same moment take turns, and leave no gap in the positions', async () => {
  const { store, session, pages } = await startWithSession(new TestPhone(), 4);
  await Promise.all([store.pages.move(pages[0], 3), store.pages.remove(pages[2]), store.pages.move(pages[3], 0)]);
  expect(await store.pages.list(session.id)).toMatchObject([
    { id: pages[3].id, position: 0 },
    { id: pages[1].id, position: 1 },
    { id: pages[0].id, position: 2 },
  ]);
});
