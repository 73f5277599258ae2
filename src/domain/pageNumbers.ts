import { withLatinDigits } from './digits';
import { countOf } from './wording';

const MOST_PAGES_PER_IMPORT = 200;

export type Parsed<Value> = { value: Value; error: null } | { value: null; error: string };

/** Page numbers count from 1, and both ends are included. */
export interface PageRange {
  from: number;
  to: number;
}

function refuse(error: string): Parsed<never> {
  return { value: null, error };
}

export function parsePageNumber(typed: string, fieldName: string, lastPage: number): Parsed<number> {
  const digits = withLatinDigits(typed)
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (digits === '') return refuse(`${fieldName} is empty. Enter a number from 1 to ${lastPage}.`);
  if (!/^-?\d+$/.test(digits)) return refuse(`${fieldName} must be a whole number.`);
  const value = Number(digits);
  if (value < 1) return refuse(`${fieldName} must be 1 or more.`);
  if (value > lastPage) return refuse(`${fieldName} can't be past the last page, ${lastPage}.`);
  return { value, error: null };
}

export function lengthOf({ from, to }: PageRange): number {
  return to - from + 1;
}

export function parsePageRange(
  typed: { from: string; to: string },
  limits: { lastPage: number; room: number },
): Parsed<PageRange> {
  const from = parsePageNumber(typed.from, 'From', limits.lastPage);
  const to = parsePageNumber(typed.to, 'To', limits.lastPage);
  if (from.error !== null) return from;
  if (to.error !== null) return to;
  if (from.value > to.value) return refuse("From can't be after To.");

  const range = { from: from.value, to: to.value };
  const length = lengthOf(range);
  if (length > limits.room && limits.room < MOST_PAGES_PER_IMPORT) {
    return refuse(`This session has room for ${countOf(limits.room, 'more page')}. This range has ${length}.`);
  }
  if (length > MOST_PAGES_PER_IMPORT) {
    return refuse(`Import at most ${MOST_PAGES_PER_IMPORT} pages at a time. This range has ${length}.`);
  }
  return { value: range, error: null };
}
