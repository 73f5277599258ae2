import * as fc from 'fast-check';

import { drawPage, RAIN, readLines, recognize, SCHOOL, write } from './pages';

/** Sky, a fence and a tangle of leaves and twigs. */
function garden(seed: number) {
  const share = fc.noBias(fc.nat(1000)).map((thousandths) => thousandths / 1000);
  const leaves = fc.sample(fc.tuple(share, share, share, share), { seed, numRuns: 900 });
  return drawPage(1200, 900, (pen) => {
    pen.fillStyle = 'lightblue';
    pen.fillRect(0, 0, 1200, 900);
    pen.fillStyle = 'saddlebrown';
    pen.fillRect(0, 760, 1200, 8);
    for (let x = 0; x < 1200; x += 30) pen.fillRect(x, 745, 8, 70);
    for (const [x, y, size, shade] of leaves) {
      pen.fillStyle = `hsl(110, 45%, ${10 + 60 * shade}%)`;
      pen.beginPath();
      pen.ellipse(1200 * x, 100 + 550 * y, 5 + 40 * size, 3 + 12 * size, 20 * shade, 0, 5);
      pen.fill();
      pen.stroke();
    }
  }).blur(1);
}

test.each([
  ['a blank page', 1200, 1600],
  ['a single pixel', 1, 1],
  ['a sliver one pixel high', 4096, 1],
  ['a sliver one pixel wide', 1, 4096],
])('finds nothing in %s', async (_, width, height) => {
  expect(await recognize(drawPage(width, height))).toEqual({ blocks: [], quarterTurns: 0 });
});

test.each([1, 2, 3])('finds nothing in picture %i', async (seed) => {
  expect(await recognize(garden(seed))).toEqual({ blocks: [], quarterTurns: 0 });
});

test('makes no words of a frame, a rule or a border of ornaments', async () => {
  const page = drawPage(900, 600, (pen) => {
    pen.lineWidth = 3;
    pen.strokeRect(20, 20, 860, 560);
    pen.fillRect(80, 420, 700, 3);
    for (let x = 60; x < 850; x += 22) {
      pen.beginPath();
      pen.arc(x, 70, 13, 0.5, 5.5);
      pen.stroke();
      pen.strokeRect(x, 500, 22, 26);
    }
    write(pen, SCHOOL, 80, 170);
  });

  expect(await readLines(page)).toEqual(SCHOOL);
});

test('ignores print that shows through from the other side', async () => {
  const page = drawPage(900, 700, (pen) => {
    write(pen, SCHOOL, 200, 120);
    pen.setTransform(-1, 0, 0, 1, 900, 0);
    pen.filter = 'blur(1px) opacity(18%)';
    write(pen, [...RAIN, ...RAIN], 200, 140);
  });

  expect(await readLines(page)).toEqual(SCHOOL);
});
