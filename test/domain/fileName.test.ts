import { expect, test } from '@jest/globals';
import { assert, property, string } from 'fast-check';

import { freeFileName } from '@/domain/fileName';

test.each([
  ['Scan 07/01/2027 19:36', 'Scan 07-01-2027 19-36.pdf'],
  ['../पाठ १', 'पाठ १.pdf'],
  ['<a&b>', 'a&b.pdf'],
  ['क'.repeat(80), `${'क'.repeat(80)}.pdf`],
  ['...', 'Session.pdf'],
])('the title %j becomes the file %j', (title, name) => {
  expect(freeFileName(title, 'pdf', [])).toBe(name);
});

test('a name that is taken, in any case, gets the next free number', () => {
  expect(freeFileName('Notes', 'pdf', ['notes.PDF', 'Notes (2).pdf'])).toBe('Notes (3).pdf');
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  const check = (title) => {
    const name = freeFileName(title, 'pdf', []);
    expect(name).toMatch(/^[^./\\][^/\\:*?"<>|\p{Cc}\p{Cs}]*$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  };
  assert(property(string({ unit: 'binary', maxLength: 80, size: 'max' }), check), { seed: 1 });
});
