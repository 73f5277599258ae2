import type { Letter } from './decode';
import { spell } from './syllables';

/** A word, and the columns of its strip that it covers. */
export interface StripWord {
  text: string;
  start: number;
  end: number;
}

// In pixels of the strip.
const FRAME_WIDTH = 4;
const MARK_ERROR = 12;
const WIDEST_LETTER = 44;
const WIDEST_ELLIPSIS = 70;

/** Parts a line's letters into words. The reader marks only about where a letter starts, so the ink gives the edges. */
export function wordsOf(letters: Letter[], inked: Uint8Array): StripWord[] {
  const words = splitAtSpaces(withoutLeaders(letters, inked.length));
  const starts = words.map(([first]) => inkStartNear(inked, Math.min(columnOf(first), inked.length - FRAME_WIDTH)));
  return words.map((word, index) => {
    const start = starts[index];
    const limit = Math.min(starts[index + 1] ?? inked.length, columnOf(word[word.length - 1]) + WIDEST_LETTER);
    const end = Math.max(start + FRAME_WIDTH, inked.lastIndexOf(1, limit - 1) + 1);
    return { text: spell(word.map(({ text }) => text)), start, end };
  });
}

function columnOf({ frame }: Letter): number {
  return (frame + 0.5) * FRAME_WIDTH;
}

/** The end of the widest gap in the ink that ends near `column`, or `column` itself if none does. */
function inkStartNear(inked: Uint8Array, column: number): number {
  let start = column;
  let widest = 0;
  for (let edge = Math.max(1, column - MARK_ERROR); edge <= column + MARK_ERROR; edge++) {
    if (!inked[edge] || inked[edge - 1]) continue;
    const width = edge - inked.lastIndexOf(1, edge - 1);
    if (width > widest) {
      start = edge;
      widest = width;
    }
  }
  return start;
}

function splitAtSpaces(letters: Letter[]): Letter[][] {
  const words: Letter[][] = [[]];
  for (const letter of letters) {
    if (letter.text === ' ') words.push([]);
    else words[words.length - 1].push(letter);
  }
  return words.filter((word) => word.length > 0);
}

/** The reader writes a row of leader dots as it does an ellipsis. Only its width tells them apart. */
function withoutLeaders(letters: Letter[], stripLength: number): Letter[] {
  const kept = [...letters];
  const initials = letters.map(({ text }) => text[0]).join('');
  for (const { 0: dots, index } of initials.matchAll(/ ?\.( ?\.)+ ?/g)) {
    const left = letters[index - 1]?.frame ?? 0;
    const right = letters[index + dots.length]?.frame ?? stripLength / FRAME_WIDTH;
    if ((right - left) * FRAME_WIDTH > WIDEST_ELLIPSIS) {
      kept.fill({ ...letters[index], text: ' ' }, index, index + dots.length);
    }
  }
  return kept;
}
