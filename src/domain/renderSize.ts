import { inWholePixels, longSide, scaled, type Size } from './size';

const SCALE = 2;
const LONGEST_SIDE = 3000;
const SHORTEST_READABLE_SIDE = 500;

/** The pixels to render a PDF page at. A tiny page is a scan saved with the wrong paper size, so it gets the most. */
export function renderSize(sizeInPoints: Size): Size {
  const side = SCALE * longSide(sizeInPoints);
  const fits = side >= SHORTEST_READABLE_SIDE && side <= LONGEST_SIDE;
  return inWholePixels(scaled(sizeInPoints, fits ? SCALE : LONGEST_SIDE / longSide(sizeInPoints)));
}
