import { describe, expect, test } from '@jest/globals';

import { blocksFor } from '../../dev/fakeRecognizers';
import { highlightOf, readWithPdfium, readWithPdfJs } from '../support/pdfReaders';
import { makePdf } from './makePdf';

const LONG_LINE = 'एक दो तीन चार पाँच छह सात आठ नौ दस';
const tilted = (blocks) => blocks.map((block) => ({ ...block, y: block.y + 0.07 * block.x }));

describe.each([
  ['PDFium', readWithPdfium],
  ['pdf.js', readWithPdfJs],
])('%s', (_reader, readPages) => {
  const extract = async (page) => (await readPages(await makePdf(page)))[0];

  test('extracts conjuncts and vowel signs as the same code points', async () => {
    expect(await extract({ read: 'प्रथम विद्यालय किताब बच्चे' })).toBe('प्रथम विद्यालय किताब बच्चे');
  });

  test('extracts other scripts and PDF syntax from an edit, all but the emoji', async () => {
    const text = 'हिन्दी ગુજરાતી ṛṣi ₹ (a\\b)';
    expect(await extract({ read: 'एक दो तीन', text: `${text} 🙂` })).toContain(text);
  });

  test('extracts a word without its joiner, as people type it', async () => {
    expect(await extract({ read: 'काम गर्\u200dयो' })).toBe('काम गर्यो');
  });

  test('extracts the corrected text, without the old word or the deleted sentence', async () => {
    const read = 'हमारा विधालय है।\nयह वाक्य गुप्त है।';
    expect(await extract({ read, text: 'हमारा विद्यालय है।' })).toBe('हमारा विद्यालय है।');
  });

  test('extracts text typed onto a page where OCR found none', async () => {
    expect(await extract({ blocks: [], text: 'मैंने यह\nस्वयं लिखा' })).toBe('मैंने यह स्वयं लिखा');
  });

  test('keeps tilted lines apart and in order', async () => {
    const read = `${LONG_LINE}\n${LONG_LINE}`;
    expect(await extract({ read, blocks: tilted(blocksFor(read)) })).toBe(`${LONG_LINE} ${LONG_LINE}`);
  });

  test('keeps a thin danda apart from a word that crowds it', async () => {
    const [first, danda, last] = blocksFor('गए । फिर');
    const blocks = [first, { ...danda, w: 0.001 }, { ...last, x: danda.x + 0.001 }];
    expect(await extract({ read: 'गए । फिर', blocks })).toBe('गए । फिर');
  });

  test('extracts the text of a page that has lost its image', async () => {
    expect(await extract({ jpeg: null, read: 'बचा हुआ पाठ' })).toBe('बचा हुआ पाठ');
  });
});

test('a corrected word is highlighted where the misread one stood', async () => {
  const pdf = await makePdf({ read: 'हमारा विधालय है', text: 'हमारा विद्यालय है' });
  expect(await highlightOf(pdf, 'विद्यालय')).toEqual({ left: 140, right: 220, top: 950, bottom: 930 });
});

test('the last word of a tilted line is highlighted on its ink', async () => {
  const blocks = tilted(blocksFor(LONG_LINE));
  const { top } = await highlightOf(await makePdf({ read: LONG_LINE, blocks }), 'दस');
  const { y, h } = blocks.at(-1);
  expect(Math.abs(top - 1000 * (1 - y))).toBeLessThan(0.4 * 1000 * h);
});

test('a deleted word is nowhere in the bytes of the file', async () => {
  const codes = Buffer.from('गुप्त', 'utf16le').swap16().toString('hex');
  expect((await makePdf({ read: 'यह गुप्त है' })).includes(codes)).toBe(true);
  expect((await makePdf({ read: 'यह गुप्त है', text: 'यह है' })).includes(codes)).toBe(false);
});
