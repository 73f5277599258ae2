import { expect, test } from '@jest/globals';

import { palettes } from '@/ui/theme';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(colour.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast({ fill, ink }) {
  const ratio = (luminance(fill) + 0.05) / (luminance(ink) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(palettes))('all text in the %s palette has a contrast of 4.5', (_name, colours) => {
  const { canvas, surface, ink, muted, well, accent, tint, good, caution, problem } = colours;
  const onGrounds = [canvas, surface, well.fill].flatMap((fill) =>
    [ink, muted, tint.ink, problem.ink].map((text) => ({ fill, ink: text })),
  );
  const pairs = [...onGrounds, well, accent, tint, good, caution, problem];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
