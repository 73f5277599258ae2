import type { TextBlock } from '@/domain/recognition';

import { drawPage, recognize, write } from './pages';

const WORDS = 'हमारे गाँव में एक छोटा विद्यालय व पुस्तकालय है'.split(' ');
const WIDTH = 900;
const HEIGHT = 500;

/** Writes a line whose slope starts at `tilt` and grows by `curl` a word, and notes where each word lies. */
function drawLine(tilt = 0, curl = 0) {
  const places: { left: number; right: number; middle: number }[] = [];
  const page = drawPage(WIDTH, HEIGHT, (pen) => {
    pen.translate(80, 200);
    pen.rotate(tilt);
    for (const word of WORDS) {
      write(pen, [word], 0, 12, 40);
      const { e: left, f: startY } = pen.getTransform();
      pen.translate(pen.measureText(word).width, 0);
      const { e: right, f: endY } = pen.getTransform();
      places.push({ left, right, middle: (startY + endY) / 2 });
      pen.translate(14, 0);
      pen.rotate(curl);
    }
  });
  return { page, places };
}

function worstMiss(blocks: TextBlock[], places: ReturnType<typeof drawLine>['places']) {
  expect(blocks.map(({ text }) => text)).toEqual(WORDS);
  const misses = blocks.flatMap(({ x, y, w, h }, index) => {
    const { left, right, middle } = places[index];
    return [x * WIDTH - left, (x + w) * WIDTH - right, (y + h / 2) * HEIGHT - middle];
  });
  return Math.max(...misses.map(Math.abs));
}

test.each([
  ['level', 0, 0],
  ['tilted', 0.15, 0],
  ['curled', -0.12, 0.035],
])('boxes sit on the words of a %s line', async (_, tilt, curl) => {
  const { page, places } = drawLine(tilt, curl);

  expect(worstMiss((await recognize(page)).blocks, places)).toBeLessThan(8);
});

test.each([90, 180, 270])('the boxes of a page turned %i° are those of the upright page', async (degrees) => {
  const { page, places } = drawLine();

  expect(worstMiss((await recognize(page.rotate(degrees))).blocks, places)).toBeLessThan(8);
});

test('a word that fills the image gets a box within it', async () => {
  const { blocks } = await recognize(drawPage(116, 36, (pen) => write(pen, ['समाचार'], 0, 31, 40)));

  expect(blocks).toMatchObject([{ text: 'समाचार', y: 0, h: 1 }]);
});
