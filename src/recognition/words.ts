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
const LETTER_REACH = 24;
const WIDEST_ELLIPSIS = 70;

/** Parts a line's letters into words. The reader marks only some spot on each letter, so the ink gives the edges. */
export function wordsOf(letters: Letter[], inked: Uint8Array): StripWord[] {
  const columnOf = ({ frame }: Letter): number => Math.min(inked.length - 1, (frame + 0.5) * FRAME_WIDTH);
  const words = splitAtSpaces(withoutLeaders(letters, inked.length)).map((word) => ({
    text: spell(word.map(({ text }) => text)),
    start: columnOf(word[0]),
    end: columnOf(word[word.length - 1]),
  }));

  return words.map(({ text, start, end }, index) => {
    const before = widestGap(inked, Math.max(words[index - 1]?.end ?? 0, start - LETTER_REACH), start + FRAME_WIDTH);
    const after = widestGap(
      inked,
      end - FRAME_WIDTH,
      Math.min(words[index + 1]?.start ?? inked.length, end + LETTER_REACH),
    );
    return { text, start: before.end, end: Math.max(after.start, before.end + FRAME_WIDTH) };
  });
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

/** The longest run of columns without ink, or the middle of the range if it has none. */
function widestGap(inked: Uint8Array, from: number, to: number): { start: number; end: number } {
  let start = (from + to) / 2;
  let end = start;
  for (let column = from, runStart = from; column < to; column++) {
    if (inked[column]) {
      runStart = column + 1;
    } else if (column + 1 - runStart > end - start) {
      start = runStart;
      end = column + 1;
    }
  }
  return { start, end };
}
