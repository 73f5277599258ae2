import type { PageSize } from '@/domain/settings';
import { longSide, scaled, type Size } from '@/domain/size';

const POINTS_PER_MILLIMETRE = 72 / 25.4;
const A4 = scaled({ width: 210, height: 297 }, POINTS_PER_MILLIMETRE);

/** In points, from the bottom left of the paper. */
export interface Rectangle extends Size {
  left: number;
  bottom: number;
}

export interface PageLayout {
  paper: Size;
  image: Rectangle;
}

export function layOutPage(pixels: Size, sizeInPoints: Size | null, pageSize: PageSize): PageLayout {
  if (pageSize === 'original') {
    const paper = sizeInPoints ?? scaled(pixels, A4.height / longSide(pixels));
    return { paper, image: { ...paper, left: 0, bottom: 0 } };
  }
  const image = scaled(pixels, Math.min(A4.width / pixels.width, A4.height / pixels.height));
  return { paper: A4, image: { ...image, left: (A4.width - image.width) / 2, bottom: (A4.height - image.height) / 2 } };
}
