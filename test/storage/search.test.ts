import { expect, test } from '@jest/globals';

import { startWithSession } from '../support/actions';
import { fillLibrary } from '../support/fillLibrary';
import { TestPhone } from '../support/testPhone';

async function finds(query, text) {
  const { store, page } = await startWithSession(new TestPhone());
  await store.pages.saveText(page, text);
  return (await store.search(query, 10)).length === 1;
}

test.each([
  ['one letter', 'क', 'कमल'],
  ['case', 'ātman', 'ĀTMAN'],
  ['Unicode form', '\u095b', 'ज\u093c'],
  ['a joiner in the text', 'गर्यो', 'गर्\u200dयो'],
  ['a joiner in the query', 'श्रीमान्\u200cले', 'श्रीमान्ले'],
  ['a nukta in the text', 'जिंदगी', 'ज़िंदगी'],
  ['a nukta in the query', 'ज़िंदगी', 'जिंदगी'],
  ['the spelling of an eyelash ra', 'दुसर्\u200dया', 'दुसऱ्या'],
  ['a line break', 'की पुस्तक', 'राम की\nपुस्तक'],
  ['spaces around the query', '  कमल ', 'कमल'],
  ['the script of digits', '2027', 'सन् २०२७'],
  ['SQL punctuation', `100% "a_b" it's`, `100% "a_b" it's`],
])('%s is no obstacle to a match', async (_difference, query, text) => {
  expect(await finds(query, text)).toBe(true);
});

test.each(['%', '_', "' OR ''='", 'काम', ' ', '\u200d'])('%j does not match कम है', async (query) => {
  expect(await finds(query, 'कम है')).toBe(false);
});

test('a word that an edit removed is no longer found', async () => {
  expect(await finds('विद्यालय', 'कुछ और')).toBe(false);
});

test("results come in the library's order, then in page order, up to the limit", async () => {
  const phone = new TestPhone();
  await fillLibrary(phone, { sessionCount: 2, pageCount: 2 });
  const { store } = await phone.start();
  const [newer, older] = (await store.sessions.list()).map((session) => session.title);
  expect(await store.search('विद्यालय', 3)).toMatchObject([
    { sessionTitle: newer, position: 0 },
    { sessionTitle: newer, position: 1 },
    { sessionTitle: older, position: 0 },
  ]);
});
