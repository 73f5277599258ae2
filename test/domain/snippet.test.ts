import { expect, test } from '@jest/globals';
import { assert, integer, pre, property } from 'fast-check';

import { fold, foldQuery } from '@/domain/search/fold';
import { snippetOf } from '@/domain/search/snippet';

test('a snippet is the match between its neighbours, on one line', () => {
  expect(snippetOf('हमारा\nविद्यालय  सुंदर है', 'विद्यालय')).toEqual({
    before: 'हमारा ',
    match: 'विद्यालय',
    after: ' सुंदर है',
  });
});

test('a highlight takes in the vowel sign that ends its last syllable', () => {
  expect(snippetOf('नई पुस्तकें आईं', 'पुस्तक').match).toBe('पुस्तकें');
});

test('a highlight takes in the whole of a conjunct', () => {
  expect(snippetOf('विद्या', 'य').match).toBe('द्या');
});

test('a highlight shows the text as written, however much folding removed before it', () => {
  expect(snippetOf('गर्\u200dयो   ज़रा \n\n ज़िंदगी भर', 'जिंदगी').match).toBe('ज़िंदगी');
});

test('a match deep in a page starts at a whole word, with an ellipsis either side', () => {
  const { before, after } = snippetOf(`${'पहले '.repeat(50)}विद्यालय${' बाद'.repeat(50)}`, 'विद्यालय');
  expect(before).toMatch(/^…(पहले )+$/);
  expect(after).toMatch(/…$/);
});

test('any part of a text is highlighted from one syllable boundary to another', () => {
  const text = 'श्रीमान्\u200cले ज़िंदगी ĀT 🙂 पूर्ति';
  const boundaries = [...new Intl.Segmenter('hi').segment(text)].map(({ index }) => index).concat(text.length);
  const check = (start, length) => {
    const query = [...text].slice(start, start + length).join('');
    pre(foldQuery(query) !== '');
    const { before, match } = snippetOf(text, query);
    expect(boundaries).toEqual(expect.arrayContaining([before.length, before.length + match.length]));
    expect(fold(match)).toContain(foldQuery(query));
  };
  assert(property(integer({ min: 0, max: text.length }), integer({ min: 1, max: 8 }), check), {
    seed: 1,
    numRuns: 300,
  });
});
