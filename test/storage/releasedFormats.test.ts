import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@jest/globals';

import { TestPhone } from '../support/testPhone';

/** The same small library, as each released format stored it. These files never change. */
const RELEASED = join(__dirname, 'released');

test.each(readdirSync(RELEASED))('a library saved as %s opens whole', async (name) => {
  const phone = new TestPhone();
  copyFileSync(join(RELEASED, name), phone.databasePath);
  const { store } = await phone.start();

  expect(await store.sessions.list()).toMatchObject([{ title: 'पाठमाला', pageCount: 1 }]);
  expect(await store.pages.get('page')).toMatchObject({
    imagePath: 'pages/page.jpg',
    sourcePdfPage: 5,
    sizeInPoints: { width: 612, height: 792 },
    language: 'mr',
    text: 'हमारा विद्यालय',
    edited: true,
  });
  expect(await store.pages.blocks('page')).toMatchObject([{ text: 'हमारा', x: 0.05, line: 0 }, { text: 'विधालय' }]);
  expect(await store.search('विद्यालय', 1)).toHaveLength(1);
  expect(await store.settings.get()).toMatchObject({ pageSize: 'a4' });
});
