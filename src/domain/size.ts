import type { QuarterTurns } from './recognition';

export interface Size {
  width: number;
  height: number;
}

export function longSide({ width, height }: Size): number {
  return Math.max(width, height);
}

export function scaled({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

export function inWholePixels({ width, height }: Size): Size {
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

export function shrunkToFit(size: Size, longestSide: number): Size {
  return inWholePixels(scaled(size, Math.min(1, longestSide / longSide(size))));
}

export function turned({ width, height }: Size, quarterTurns: QuarterTurns): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}
