import { expect, test } from '@jest/globals';

import { renderSize } from '@/domain/renderSize';

test('an ordinary page is rendered at twice its size', () => {
  expect(renderSize({ width: 612, height: 792 })).toEqual({ width: 1224, height: 1584 });
});

test('a large page is capped at 3000 px', () => {
  expect(renderSize({ width: 8400, height: 4200 })).toEqual({ width: 3000, height: 1500 });
});

test('a page that would come out under 500 px is rendered at the cap', () => {
  expect(renderSize({ width: 120, height: 86 })).toEqual({ width: 3000, height: 2150 });
});

test('a sliver of a page still gets a pixel', () => {
  expect(renderSize({ width: 1, height: 14400 })).toEqual({ width: 1, height: 3000 });
});
