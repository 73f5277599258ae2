import { expect, test } from '@jest/globals';

import { parseTitle, titleError, titleForPdf, titleForScan } from '@/domain/session';

test('a title loses stray spaces and line breaks', () => {
  expect(parseTitle('  पाठ \n १ ')).toBe('पाठ १');
});

test.each(['', '   ', '\u200d'])('%j is no title', (typed) => {
  expect(titleError(typed)).toBe('Enter a title.');
});

test('a title may have 80 characters', () => {
  expect(titleError('क'.repeat(80))).toBeNull();
});

test('a longer title is refused with its length', () => {
  expect(titleError('क'.repeat(81))).toBe('A title can have at most 80 characters. This one has 81.');
});

test('a scan is titled with its date and time', () => {
  expect(titleForScan(new Date(2027, 0, 7, 19, 36))).toBe('Scan 7 Jan 2027, 19:36');
});

test.each([
  ['गोदान.PDF', 'गोदान'],
  ['.pdf', 'Imported PDF'],
  [`${'क'.repeat(100)}.pdf`, 'क'.repeat(80)],
])('the file %j gives a usable title', (fileName, title) => {
  expect(titleForPdf(fileName)).toBe(title);
});
