import { expect, test } from '@jest/globals';
import { array, assert, constantFrom, property } from 'fast-check';

import { correctedBlocks } from '@/pdf/corrections';

import { blocksFor } from '../../dev/fakeRecognizers';
import { upTo } from '../support/actions';

const wordsOf = (blocks) => blocks.map((block) => block.text);

test('untouched words keep their boxes when a neighbour is deleted', () => {
  const blocks = blocksFor('एक दो तीन');
  expect(correctedBlocks(blocks, 'एक तीन')).toEqual([blocks[0], blocks[2]]);
});

test.each(['यह वाक्य गुप्त है।\nविधालय बंद', 'बंद विधालय\nयह वाक्य गुप्त है।'])(
  'a word corrected beside a deleted sentence keeps its box: %j',
  (read) => {
    const blocks = blocksFor(read);
    const text = read.replace('यह वाक्य गुप्त है।', '').replace('विधालय', 'विद्यालय');
    expect(correctedBlocks(blocks, text)).toContainEqual({
      ...blocks.find((block) => block.text === 'विधालय'),
      text: 'विद्यालय',
    });
  },
);

test('one article kept from a long page stays on its own words', () => {
  const lines = upTo(200).map((line) => `क${line} ख${line} ग${line} घ${line} च${line}`);
  const blocks = blocksFor(lines.join('\n'));
  expect(correctedBlocks(blocks, lines.slice(50, 70).join('\n'))).toEqual(blocks.slice(250, 350));
});

test('removing line breaks moves no word', () => {
  const blocks = blocksFor('एक दो\nतीन चार');
  expect(correctedBlocks(blocks, 'एक दो तीन चार')).toEqual(blocks);
});

test('a word split in two shares its box between the halves', () => {
  const [whole] = blocksFor('रामघर');
  const [first, second] = correctedBlocks([whole], 'राम घर');
  expect([first.x, second.x + second.w]).toEqual([whole.x, expect.closeTo(whole.x + whole.w)]);
});

test('a word added at the end of a line stays on that line', () => {
  const blocks = correctedBlocks(blocksFor('एक दो\nचार पाँच'), 'एक दो तीन\nचार पाँच');
  expect(blocks.map((block) => block.line)).toEqual([0, 0, 0, 1, 1]);
});

test('a word added at the start of a line stays on that line', () => {
  const blocks = correctedBlocks(blocksFor('एक दो\nचार पाँच'), 'एक दो\nतीन चार पाँच');
  expect(blocks.map((block) => block.line)).toEqual([0, 0, 1, 1, 1]);
});

test('a page too changed to compare still gets all its words', () => {
  const words = upTo(1000).map(String);
  const reversed = words.toReversed();
  expect(wordsOf(correctedBlocks(blocksFor(words.join(' ')), reversed.join(' ')))).toEqual(reversed);
});

test('after any edit the layer holds exactly the edited words, in order', () => {
  const lines = array(array(constantFrom('क', 'की', 'राम', 'विद्यालय', '॥', 'a'), { minLength: 1 }), { minLength: 1 });
  const asText = (page) => page.map((line) => line.join(' ')).join('\n');
  const check = (read, edited) => {
    expect(wordsOf(correctedBlocks(blocksFor(asText(read)), asText(edited)))).toEqual(edited.flat());
  };
  assert(property(lines, lines, check), { seed: 1, numRuns: 300 });
});
