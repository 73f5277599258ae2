import { syllableEnd, syllableStart } from '../syllables';
import { fold, foldQuery } from './fold';

const CHARACTERS_BEFORE = 30;
const CHARACTERS_AFTER = 120;

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** The length of the shortest start of `text` that folds to `foldedLength` characters, found by halving. */
function unfoldedLength(text: string, foldedLength: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (fold(text.slice(0, middle)).length < foldedLength) low = middle + 1;
    else high = middle;
  }
  return low;
}

function onOneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function leadUpTo(text: string, end: number): string {
  if (end <= CHARACTERS_BEFORE) return text.slice(0, end).trimStart();
  const lead = text.slice(syllableStart(text, end - CHARACTERS_BEFORE), end);
  return `…${lead.replace(/^\S*\s+/, '')}`;
}

/** The first match in the text as the user wrote it, widened to whole syllables. */
export function snippetOf(text: string, query: string): Snippet | null {
  const wanted = foldQuery(query);
  const foundAt = fold(text).indexOf(wanted);
  if (wanted === '' || foundAt < 0) return null;

  const start = syllableStart(text, unfoldedLength(text, foundAt + 1) - 1);
  const end = syllableEnd(text, unfoldedLength(text, foundAt + wanted.length));
  const cut = syllableEnd(text, end + CHARACTERS_AFTER);
  return {
    before: onOneLine(leadUpTo(text, start)),
    match: onOneLine(text.slice(start, end)),
    after: onOneLine(text.slice(end, cut)) + (cut < text.length ? '…' : ''),
  };
}
