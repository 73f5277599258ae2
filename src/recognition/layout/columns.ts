import { median } from '../numbers';
import { areLevel, type Piece, rowsOf, stacksOf } from './pieces';

// In bodies.
const NARROWEST_PROSE = 11;
const NARROWEST_SPINE = 6;
const SMALLEST_HEADLINE = 1.3;
const LEAST_DROP_TO_FOOTER = 4;

/** Parts rows that share a gutter into regions to be read one after another, unless they should be read across. */
export function columnsOf(rows: Piece[][]): Piece[][] | null {
  const body = median(rows.flat().map((piece) => piece.body));
  const isHeadline = (row: Piece[]): boolean => row.length === 1 && row[0].body > SMALLEST_HEADLINE * body;
  const first = rows.findIndex((row) => !isHeadline(row));
  const end = endsInFooter(rows, body) ? rows.length - 1 : rows.length;

  const stacks = stacksOf(rows.slice(first, end).flat());
  const prose = stacks.filter(isProse);
  if (prose.length < 2 || isTable(stacks, prose)) return null;

  // Numbers and labels between two columns go with the nearer one.
  const from = stacks.indexOf(prose[0]);
  const gutters = guttersOf(stacks.slice(from, stacks.indexOf(prose[1]) + 1));
  const cut = from + gutters.indexOf(Math.max(...gutters)) + 1;
  return [rows.slice(0, first), stacks.slice(0, cut), stacks.slice(cut), rows.slice(end)].map((part) => part.flat());
}

/** A row well below the rest belongs to no column, unless the columns are the two pages of a spread. */
function endsInFooter(rows: Piece[][], body: number): boolean {
  const [above, last] = rows.slice(-2);
  const isSpread = guttersOf(stacksOf(rows.flat())).some((gutter) => gutter > NARROWEST_SPINE * body);
  return !isSpread && last[0].middle - above[0].middle > LEAST_DROP_TO_FOOTER * body;
}

function guttersOf(stacks: Piece[][]): number[] {
  return stacks
    .slice(1)
    .map(([leftmost], index) => leftmost.left - Math.max(...stacks[index].map(({ right }) => right)));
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
