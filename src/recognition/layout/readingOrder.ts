import type { Line } from '../geometry';
import { columnsOf } from './columns';
import { levelled, type Piece, rowsOf } from './pieces';
import { stretchesWithGutters } from './stretches';
import { tableRowsOf } from './tables';

/** The lines of the page's text, in order. Each is made of one or more traced lines, such as a table row's cells. */
export function inReadingOrder<T extends Line>(lines: T[]): T[][] {
  return order(levelled(lines)).map((row) => row.map(({ index }) => lines[index]));
}

/** Finds the tallest stretch that is set in columns or as a table, and reads above it, through it, then below it. */
function order(pieces: Piece[]): Piece[][] {
  const rows = rowsOf(pieces);
  for (const { first, end } of stretchesWithGutters(rows)) {
    const stretch = rows.slice(first, end);
    const through = columnsOf(stretch)?.flatMap(order) ?? tableRowsOf(stretch);
    if (through) return [...order(rows.slice(0, first).flat()), ...through, ...order(rows.slice(end).flat())];
  }
  return rows;
}
