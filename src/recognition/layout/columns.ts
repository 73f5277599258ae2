import { median, sum } from '@/domain/numbers';

import { lengthInBodies } from '../geometry';
import { areLevel, dropBetween, type Piece, rowsOf, stacksOf } from './pieces';

// In bodies.
const NARROW_COLUMN = 9;
const WIDE_COLUMN = 17;
const SMALLEST_HEADLINE = 1.3;
const SAME_BASELINE = 0.3;

/** Parts rows that share a gutter into regions to be read one after another, unless they should be read across. */
export function columnsOf(rows: Piece[][]): Piece[][] | null {
  const body = median(rows.flat().map((piece) => piece.body));
  const headlines = rows.findIndex((row) => row.length > 1 || row[0].body <= SMALLEST_HEADLINE * body);
  const stacks = stacksOf(rows.slice(headlines).flat());
  const prose = stacks.filter(isProse);
  if (prose.length === 0) return null;
  const columns = prose.length > 1 ? prose : stacks.filter((stack) => stack === prose[0] || isAside(stack, prose[0]));
  if (columns.length < 2 || isTable(stacks, columns)) return null;

  // Numbers and labels between two columns go with the nearer one.
  const from = stacks.indexOf(columns[0]);
  const gutters = guttersOf(stacks.slice(from, stacks.indexOf(columns[1]) + 1));
  const cut = from + gutters.indexOf(Math.max(...gutters)) + 1;
  return [rows.slice(0, headlines), stacks.slice(0, cut), stacks.slice(cut)].map((part) => part.flat());
}

function guttersOf(stacks: Piece[][]): number[] {
  return stacks
    .slice(1)
    .map(([leftmost], index) => leftmost.left - Math.max(...stacks[index].map(({ right }) => right)));
}

/** A narrow column must be mostly full lines. A wide one may also hold many labels of figures. */
function isProse(stack: Piece[]): boolean {
  const lengths = stack.map(lengthInBodies);
  const full = lengths.filter((length) => length > NARROW_COLUMN);
  const long = lengths.filter((length) => length > WIDE_COLUMN);
  return full.length >= Math.max(3, 0.6 * stack.length) || (long.length >= 2 && sum(long) > 0.4 * sum(lengths));
}

/** A caption beside the prose. Labels that belong to its lines would share their baselines. */
function isAside(stack: Piece[], prose: Piece[]): boolean {
  if (stack.length < 2 || !stack.some((piece) => lengthInBodies(piece) > NARROW_COLUMN)) return false;
  const isLabel = (piece: Piece): boolean =>
    prose.some((line) => Math.abs(dropBetween(line, piece)) < SAME_BASELINE * line.body);
  return stack.filter(isLabel).length < stack.length / 2;
}

/** A table of long cells still has a narrow column, such as serial numbers, with a cell beside each in every other. */
function isTable(stacks: Piece[][], wide: Piece[][]): boolean {
  const narrow = stacks.filter((stack) => !wide.includes(stack));
  if (narrow.length === 0 || repeatsItself(stacks.map((stack) => wide.includes(stack)))) return false;
  const tallest = Math.max(...stacks.map((stack) => rowsOf(stack).length));
  const startsRow = (key: Piece): boolean => stacks.every((stack) => stack.some((cell) => areLevel(key, cell)));
  return narrow.some((keys) => keys.filter(startsRow).length >= Math.max(2, tallest / 4, 0.8 * keys.length));
}

/** Two numbered lists, or two pages of numbered verses, side by side. */
function repeatsItself(pattern: boolean[]): boolean {
  const half = pattern.length / 2;
  return Number.isInteger(half) && pattern.slice(half).every((isWide, index) => isWide === pattern[index]);
}
