import { diffArrays } from 'diff';

import { linesOf, type TextBlock } from '@/domain/recognition';

import { layerLines, letterCount } from './layerText';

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
function layOutPlainly(typedLines: string[][]): TextBlock[] {
  const lines: string[][] = [];
  for (const words of typedLines) {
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

/** A stretch of recognised words, and how many words now stand in its place. */
interface Run {
  blockCount: number;
  wordCount: number;
}

function alignedRuns(recognised: string[], words: string[]): Run[] {
  const changes = diffArrays(recognised, words, { maxEditLength: LONGEST_EDIT });
  if (!changes) return [{ blockCount: recognised.length, wordCount: words.length }];
  const runs: Run[] = [];
  let edit: Run = { blockCount: 0, wordCount: 0 };
  for (const { added, removed, count } of changes) {
    if (added) edit.wordCount += count;
    else if (removed) edit.blockCount += count;
    else {
      runs.push(edit, { blockCount: count, wordCount: count });
      edit = { blockCount: 0, wordCount: 0 };
    }
  }
  return [...runs, edit];
}

function wordsByBlock(blocks: TextBlock[], lines: string[][]): Map<TextBlock, string[]> {
  const words = lines.flat();
  const lineOfWord = lines.flatMap((line, number) => line.map(() => number));
  const recognised = blocks.map((block) => block.text);
  const held = new Map<TextBlock, string[]>(blocks.map((block) => [block, []]));
  let firstBlock = 0;
  let firstWord = 0;
  for (const { blockCount, wordCount } of alignedRuns(recognised, words)) {
    for (let step = 0; step < wordCount; step++) {
      // An inserted word has no box of its own. It shares the previous word's, or the next word's if it starts a line.
      const followsOn = lineOfWord[firstWord + step] === lineOfWord[firstWord - 1] || firstBlock === blocks.length;
      const offset = blockCount === 0 && followsOn ? -1 : Math.floor((step * blockCount) / wordCount);
      held.get(blocks[firstBlock + offset])?.push(words[firstWord + step]);
    }
    firstBlock += blockCount;
    firstWord += wordCount;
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
  const lines = layerLines(text);
  if (lines.flat().length > 2 * recognised.length) return layOutPlainly(lines);

  const held = wordsByBlock(recognised, lines);
  const wordsIn = (block: TextBlock): string[] => held.get(block) ?? [];
  return linesOf(recognised).flatMap((line) => {
    const isCrowded = line.some((block) => wordsIn(block).join(' ').length > 2 * block.text.length + 2);
    return isCrowded
      ? spread(line.flatMap(wordsIn), boxAround(line))
      : line.flatMap((block) => spread(wordsIn(block), block));
  });
}
