import * as fc from 'fast-check';

import { inReadingOrder } from '@/recognition/layout/readingOrder';

const BODY = 10;

function line(name: string, left: number, right: number, y: number) {
  return { name, body: BODY, centre: [left, right].map((x) => ({ x, y })) };
}

/** One line for each letter of `names`. */
function column(names: string, left: number, right: number, top = 0, pitch = 2 * BODY) {
  return [...names].map((name, index) => line(name, left, right, top + index * pitch));
}

function order(...lines: ReturnType<typeof line>[]) {
  const rows = inReadingOrder(lines).map((row) => row.map(({ name }) => name).join(''));
  return rows.join(' ');
}

test('labels are read with the values beside them', () => {
  expect(order(...column('abcd', 0, 60), ...column('ABCD', 100, 400))).toBe('aA bB cC dD');
});

test('two numbered lists side by side are read one after the other', () => {
  const left = [...column('123', 0, 15), ...column('abc', 30, 300)];
  const right = [...column('456', 350, 365), ...column('def', 380, 650)];

  expect(order(...left, ...right)).toBe('1a 2b 3c 4d 5e 6f');
});

test('columns need not share their baselines', () => {
  expect(order(...column('abcd', 0, 200), ...column('efgh', 220, 420, 9, 23))).toBe('a b c d e f g h');
});

test('a caption beside a paragraph is not mixed into its lines', () => {
  expect(order(...column('abcd', 0, 300), ...column('XY', 340, 460, 28, 22))).toBe('a b c d X Y');
});

test('cells centred beside a wrapped cell join its row', () => {
  const wrapped = [...column('ab', 50, 300), ...column('cd', 50, 300, 55)];

  expect(order(...column('12', 0, 15, 10, 55), ...wrapped, ...column('XY', 350, 400, 10, 55))).toBe('1abX 2cdY');
});

test('every line is read exactly once, however the lines lie', () => {
  const place = fc.tuple(fc.nat(5), fc.integer({ min: 5, max: 320 }), fc.nat(300));

  fc.assert(
    fc.property(fc.array(place, { maxLength: 60, size: 'max' }), (places) => {
      const lines = places.map(([slot, width, y], index) => line(`${index}`, 250 * slot, 250 * slot + width, y));
      const read = inReadingOrder(lines).flat();
      return read.length === lines.length && new Set(read).size === lines.length;
    }),
    { seed: 1, numRuns: 300 },
  );
});
