import { expect, test } from '@jest/globals';

import { parsePageRange } from '@/domain/pageNumbers';

const parse = (from, to, room = 500) => parsePageRange({ from, to }, { lastPage: 300, room });

test.each(['5', ' 5 ', '५', '05', '\u00a0५\u200d'])('%j means page 5', (typed) => {
  expect(parse(typed, '8').value).toEqual({ from: 5, to: 8 });
});

test.each([
  ['2.5', '8', 'From must be a whole number.'],
  ['1', '1e2', 'To must be a whole number.'],
  ['1 2', '20', 'From must be a whole number.'],
  ['0', '8', 'From must be 1 or more.'],
  ['-3', '8', 'From must be 1 or more.'],
  ['1', ' ', 'To is empty. Enter a number from 1 to 300.'],
  ['9', '3', "From can't be after To."],
  ['200', '301', "To can't be past the last page, 300."],
  ['1', '201', 'Import at most 200 pages at a time. This range has 201.'],
])('%j to %j is refused with its cause', (from, to, error) => {
  expect(parse(from, to)).toEqual({ value: null, error });
});

test('exactly 200 pages are allowed', () => {
  expect(parse('101', '300').value).toEqual({ from: 101, to: 300 });
});

test('a range that would overfill its session says how much room there is', () => {
  expect(parse('1', '20', 12).error).toBe('This session has room for 12 more pages. This range has 20.');
});
