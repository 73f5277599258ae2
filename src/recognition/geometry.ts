import { clamp } from '@/domain/numbers';
import type { QuarterTurns } from '@/domain/recognition';
import type { Size } from '@/domain/size';

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A line of text, in pixels of the upright page. */
export interface Line {
  /** Two or more evenly spaced points along its middle, from its left end to its right. */
  centre: Point[];
  /** The height from its baseline to the top of its headline: the unit in which layout is measured. */
  body: number;
}

/** Where a point of the upright page is on an image that needs `turns` to stand upright. */
export function pointOnImage({ x, y }: Point, { width, height }: Size, turns: QuarterTurns): Point {
  switch (turns) {
    case 0:
      return { x, y };
    case 1:
      return { x: y, y: height - x };
    case 2:
      return { x: width - x, y: height - y };
    case 3:
      return { x: width - y, y: x };
  }
}

export function boxAround(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

/** The step from a line's left end to its right end. */
export function spanOf({ centre }: Line): Point {
  const last = centre[centre.length - 1];
  return { x: last.x - centre[0].x, y: last.y - centre[0].y };
}

export function lengthInBodies(line: Line): number {
  const { x, y } = spanOf(line);
  return Math.hypot(x, y) / line.body;
}

/** The point `share` of the way along a line, which runs straight on past its ends. */
export function pointAlong({ centre }: Line, share: number): Point {
  const position = share * (centre.length - 1);
  const index = clamp(Math.floor(position), 0, centre.length - 2);
  const from = centre[index];
  const to = centre[index + 1];
  return { x: from.x + (to.x - from.x) * (position - index), y: from.y + (to.y - from.y) * (position - index) };
}

/** Maps a line's own coordinates to the page: bodies along from its left end, and bodies below its middle. */
export function frameOf(line: Line): (along: number, below: number) => Point {
  const span = spanOf(line);
  const bodyShare = 1 / lengthInBodies(line);
  return (along, below) => {
    const { x, y } = pointAlong(line, along * bodyShare);
    return { x: x - span.y * bodyShare * below, y: y + span.x * bodyShare * below };
  };
}
