import { clamp, sum } from '@/domain/numbers';

import { type Line, pointAlong, spanOf } from '../geometry';

/** A line once the page's tilt is taken out: a line of prose, a table's cell or a lone number. */
export interface Piece extends Line {
  /** Its place in the list that was levelled. */
  index: number;
  left: number;
  right: number;
  middle: number;
}

/** Pieces whose middles are within this many bodies stand on the same row. */
const SAME_ROW = 0.65;

export function levelled(lines: Line[]): Piece[] {
  const spans = lines.map(spanOf);
  const tilt = Math.atan2(sum(spans.map(({ y }) => y)), sum(spans.map(({ x }) => x)));
  const cos = Math.cos(tilt);
  const sin = Math.sin(tilt);
  return lines.map(({ centre: tilted, body }, index) => {
    const centre = tilted.map(({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin }));
    const middle = sum(centre.map(({ y }) => y)) / centre.length;
    return { index, centre, body, left: centre[0].x, right: centre[centre.length - 1].x, middle };
  });
}

function topToBottom(pieces: Piece[]): Piece[] {
  return [...pieces].sort((a, b) => a.middle - b.middle);
}

function leftToRight(pieces: Piece[]): Piece[] {
  return [...pieces].sort((a, b) => a.left - b.left);
}

/** How far `lower` is below `upper` where they come closest, which holds on a curled page too. */
export function dropBetween(upper: Piece, lower: Piece): number {
  const x = (Math.max(upper.left, lower.left) + Math.min(upper.right, lower.right)) / 2;
  const heightOf = (piece: Piece): number =>
    pointAlong(piece, clamp((x - piece.left) / (piece.right - piece.left), 0, 1)).y;
  return heightOf(lower) - heightOf(upper);
}

export function areLevel(a: Piece, b: Piece): boolean {
  return Math.abs(dropBetween(a, b)) < SAME_ROW * Math.max(a.body, b.body);
}

/** The pieces as the eye meets them: row by row, each from the left. */
export function rowsOf(pieces: Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  for (const piece of topToBottom(pieces).sort((a, b) => dropBetween(b, a))) {
    const row = rows[rows.length - 1];
    const overlaps = (other: Piece): boolean =>
      Math.min(other.right, piece.right) - Math.max(other.left, piece.left) > piece.body;
    if (row?.some((other) => areLevel(other, piece)) && !row.some(overlaps)) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map(leftToRight);
}

/** Groups the pieces between the gaps that run from top to bottom of them all. */
export function stacksOf(pieces: Piece[]): Piece[][] {
  const stacks: Piece[][] = [];
  let reach = -Infinity;
  for (const piece of leftToRight(pieces)) {
    if (piece.left > reach) stacks.push([]);
    stacks[stacks.length - 1].push(piece);
    reach = Math.max(reach, piece.right);
  }
  return stacks;
}
