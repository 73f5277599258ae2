import type { Language } from './language';

export type QuarterTurns = 0 | 1 | 2 | 3;

/** One word. Its box is in fractions of the upright page, from the top left. */
export interface TextBlock {
  text: string;
  x: number;
  y: number;
  w: number;
  h: number;
  line: number;
}

export interface Recognition {
  /** In reading order; `line` counts the lines of the page's text from 0 (a table row is one line). */
  blocks: TextBlock[];
  /** Clockwise turns that put the image upright. */
  quarterTurns: QuarterTurns;
}

export interface RecognitionOptions {
  /** The user turned this page, so read it as it lies. */
  keepOrientation?: boolean;
}

export interface Recognizer {
  recognize(imagePath: string, language: Language, options?: RecognitionOptions): Promise<Recognition>;
}

export function linesOf(blocks: TextBlock[]): TextBlock[][] {
  const lines: TextBlock[][] = [];
  for (const block of blocks) {
    const current = lines.at(-1);
    if (current?.[0].line === block.line) current.push(block);
    else lines.push([block]);
  }
  return lines;
}

export function textOf(blocks: TextBlock[]): string {
  return linesOf(blocks)
    .map((line) => line.map((block) => block.text).join(' '))
    .join('\n');
}
