import { textOf } from '@/domain/recognition';

import { pageOf, recognize, SCHOOL } from './pages';

test.each([0, 1, 2, 3])('reads a page that needs %i quarter turns, and says so', async (turns) => {
  const { blocks, quarterTurns } = await recognize(pageOf(SCHOOL).rotate(-90 * turns));

  expect(quarterTurns).toBe(turns);
  expect(textOf(blocks)).toBe(SCHOOL.join('\n'));
});

test.each([
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
])('a page that EXIF orientation %i puts upright needs no turn', async (orientation, degrees) => {
  const { blocks, quarterTurns } = await recognize(pageOf(SCHOOL).rotate(degrees).withMetadata({ orientation }));

  expect(quarterTurns).toBe(0);
  expect(textOf(blocks)).toBe(SCHOOL.join('\n'));
});

test('puts an upside-down English page right', async () => {
  const page = pageOf(['The school opens at nine in the morning.', 'Please bring your books and a pencil.']);

  expect((await recognize(page.rotate(180))).quarterTurns).toBe(2);
});

test('leaves a page as the user turned it', async () => {
  const { quarterTurns } = await recognize(pageOf(SCHOOL).rotate(180), { keepOrientation: true });

  expect(quarterTurns).toBe(0);
});
