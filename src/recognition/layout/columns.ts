import { median } from '../geometry';
import { areLevel, type Piece, rowsOf, stacksOf } from './pieces';

// In bodies.
const NARROWEST_PROSE = 11;
const SMALLEST_HEADLINE = 1.3;
const LEAST_DROP_TO_FOOTER = 4;

/** Parts rows that share a gutter into regions to be read one after another, unless they should be read across. */
export function columnsOf(rows: Piece[][]): Piece[][] | null {
  const body = median(rows.flat().map((piece) => piece.body));
  const isHeadline = (row: Piece[]): boolean => row.length === 1 && row[0].body > SMALLEST_HEADLINE * body;
  const first = rows.findIndex((row) => !isHeadline(row));
  const lastDrop = rows[rows.length - 1][0].middle - rows[rows.length - 2][0].middle;
  const end = lastDrop > LEAST_DROP_TO_FOOTER * body ? rows.length - 1 : rows.length;

  const stacks = stacksOf(rows.slice(first, end).flat());
  const prose = stacks.filter(isProse);
  if (prose.length < 2 || isTable(stacks, prose)) return null;

  const cut = widestGapBetween(stacks, stacks.indexOf(prose[0]), stacks.indexOf(prose[1]));
  return [rows.slice(0, first), stacks.slice(0, cut), stacks.slice(cut), rows.slice(end)].map((part) => part.flat());
}

function isProse(stack: Piece[]): boolean {
  const long = stack.filter(({ left, right, body }) => right - left > NARROWEST_PROSE * body).length;
  return long >= 3 && (long >= stack.length / 2 || long >= 6);
}

/** A table of long cells still has a narrow column, such as serial numbers, with a cell beside each in every other. */
function isTable(stacks: Piece[][], prose: Piece[][]): boolean {
  const narrow = stacks.filter((stack) => !prose.includes(stack));
  const tallest = Math.max(...stacks.map((stack) => rowsOf(stack).length));
  const startsRow = (key: Piece): boolean => stacks.every((stack) => stack.some((cell) => areLevel(key, cell)));
  const keys = narrow.filter((stack) => stack.length >= Math.max(2, tallest / 4) && stack.every(startsRow));
  return keys.length > 0 && !repeatsItself(stacks.map((stack) => prose.includes(stack)));
}

/** Two numbered lists, or two pages of numbered verses, side by side. */
function repeatsItself(pattern: boolean[]): boolean {
  const half = pattern.length / 2;
  return Number.isInteger(half) && pattern.slice(half).every((isWide, index) => isWide === pattern[index]);
}

/** Numbers and labels between two columns go with the nearer one. */
function widestGapBetween(stacks: Piece[][], from: number, to: number): number {
  const gapBefore = (index: number): number =>
    stacks[index][0].left - Math.max(...stacks[index - 1].map(({ right }) => right));
  let widest = to;
  for (let index = from + 1; index < to; index++) {
    if (gapBefore(index) > gapBefore(widest)) widest = index;
  }
  return widest;
}
