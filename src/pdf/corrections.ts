import { linesOf, type TextBlock } from '@/domain/recognition';

import { alignWords } from './alignment';
import { layerLines, letterCount } from './layerText';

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

function wordsByBlock(blocks: TextBlock[], edited: string[][]): Map<TextBlock, string[]> {
  const recognised = linesOf(blocks).map((line) => line.map((block) => block.text));
  const places = alignWords(recognised, edited);
  const held = new Map<TextBlock, string[]>(blocks.map((block) => [block, []]));
  edited.flat().forEach((word, index) => held.get(blocks[places[index]])?.push(word));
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
