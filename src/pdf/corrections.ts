import { diffArrays } from 'diff';

import { linesOf, type TextBlock } from '@/domain/recognition';

import { layerWords, letterCount } from './layerWords';

/** Past this many changed words, finding the smallest edit takes seconds on a phone. */
const LONGEST_EDIT = 600;
const SPACE_IN_LETTERS = 0.5;
const MARGIN = 0.05;
const WORDS_PER_PLAIN_LINE = 20;

/** Shares one box among words, in proportion to their lengths. */
function spread(words: string[], box: Omit<TextBlock, 'text'>): TextBlock[] {
  if (words.length === 1) return [{ ...box, text: words[0] }];
  const lengths = words.map(letterCount);
  const letterWidth = box.w / lengths.reduce((sum, length) => sum + length + SPACE_IN_LETTERS, -SPACE_IN_LETTERS);
  let x = box.x;
  return words.map((text, index) => {
    const block = { ...box, text, x, w: lengths[index] * letterWidth };
    x += block.w + SPACE_IN_LETTERS * letterWidth;
    return block;
  });
}

/** For text that the user typed rather than corrected: plain lines from the top left. */
function layOutPlainly(text: string): TextBlock[] {
  const lines: string[][] = [];
  for (const words of text.split('\n').map(layerWords)) {
    for (let start = 0; start < words.length; start += WORDS_PER_PLAIN_LINE) {
      lines.push(words.slice(start, start + WORDS_PER_PLAIN_LINE));
    }
  }
  const room = 1 - 2 * MARGIN;
  const pitch = Math.min(0.03, room / lines.length);
  return lines.flatMap((words, line) => {
    const w = Math.min(room, 0.4 * pitch * words.join(' ').length);
    return spread(words, { x: MARGIN, y: MARGIN + line * pitch, w, h: 0.6 * pitch, line });
  });
}

interface Run {
  blockCount: number;
  words: string[];
}

/** Pairs stretches of recognised words with the words that now stand in their place. */
function alignedRuns(recognised: string[], words: string[]): Run[] {
  const changes = diffArrays(recognised, words, { maxEditLength: LONGEST_EDIT });
  if (!changes) return [{ blockCount: recognised.length, words }];
  const runs: Run[] = [];
  let edit: Run = { blockCount: 0, words: [] };
  for (const { added, removed, value } of changes) {
    if (added) edit.words.push(...value);
    else if (removed) edit.blockCount += value.length;
    else {
      runs.push(edit, { blockCount: value.length, words: value });
      edit = { blockCount: 0, words: [] };
    }
  }
  return [...runs, edit];
}

function wordsByBlock(blocks: TextBlock[], words: string[]): Map<TextBlock, string[]> {
  const held = new Map<TextBlock, string[]>(blocks.map((block) => [block, []]));
  let next = 0;
  for (const run of alignedRuns(
    blocks.map((block) => block.text),
    words,
  )) {
    // Inserted words have no box of their own, so they share the previous word's, or the next word's at a line's start.
    const startsLine = next < blocks.length && blocks[next].line !== blocks[next - 1]?.line;
    const first = run.blockCount > 0 || startsLine ? next : next - 1;
    run.words.forEach((word, index) => {
      held.get(blocks[first + Math.floor((index * run.blockCount) / run.words.length)])?.push(word);
    });
    next += run.blockCount;
  }
  return held;
}

function boxAround(line: TextBlock[]): Omit<TextBlock, 'text'> {
  const x = Math.min(...line.map((block) => block.x));
  const right = Math.max(...line.map((block) => block.x + block.w));
  return { ...line[Math.floor(line.length / 2)], x, w: right - x };
}

/** One block for each word of the page's text as it now stands, on the box of the word that it corrects. */
export function correctedBlocks(recognised: TextBlock[], text: string): TextBlock[] {
  const words = layerWords(text);
  if (words.length > 2 * recognised.length) return layOutPlainly(text);

  const held = wordsByBlock(recognised, words);
  const wordsIn = (block: TextBlock): string[] => held.get(block) ?? [];
  return linesOf(recognised).flatMap((line) => {
    const isCrowded = line.some((block) => wordsIn(block).join(' ').length > 2 * block.text.length + 2);
    return isCrowded
      ? spread(line.flatMap(wordsIn), boxAround(line))
      : line.flatMap((block) => spread(wordsIn(block), block));
  });
}
