import { sum } from '@/domain/numbers';

import { decode } from './decode';
import { type Box, boxAround, frameOf, lengthInBodies, type Line } from './geometry';
import type { Page } from './models';
import { wordsOf } from './words';

export interface Word {
  text: string;
  box: Box;
}

export interface ReadLine extends Line {
  words: Word[];
  /** How many letters and signs it has, and the reader's mean confidence in them. */
  letters: number;
  confidence: number;
}

// The strip that the reader was trained on, in bodies.
const PIXELS_PER_BODY = 20;
const END_MARGIN = 0.65;
const HALF_HEIGHT = 1.2;

/** How far vowel signs reach above and below a line's middle, in bodies. */
const WORD_TOP = -0.95;
const WORD_BOTTOM = 0.85;

const LETTER_OR_DIGIT = /[0-9A-Za-zअ-हॐ०-९]/;
const LEAST_CONFIDENCE = 0.38;
const SHORTNESS_PENALTY = 0.45;

/** Upside-down print reads as letters too, but seldom with more confidence than this. */
const CHANCE_CONFIDENCE = 0.75;

export async function readLine(page: Page, line: Line): Promise<ReadLine> {
  const at = frameOf(line);
  const bodies = lengthInBodies(line) + 2 * END_MARGIN;
  const length = Math.round(bodies * PIXELS_PER_BODY);
  const stops = line.centre.map((_, index) => (index / (line.centre.length - 1)) * bodies - END_MARGIN);
  const strip = await page.readStrip(
    stops.map((along) => at(along, -HALF_HEIGHT)),
    stops.map((along) => at(along, HALF_HEIGHT)),
    length,
  );

  const letters = decode(strip, page.letterOdds);
  const words = wordsOf(letters, strip.inked).map(({ text, start, end }) => {
    const left = (start / length) * bodies - END_MARGIN;
    const right = (end / length) * bodies - END_MARGIN;
    const corners = [at(left, WORD_TOP), at(right, WORD_TOP), at(left, WORD_BOTTOM), at(right, WORD_BOTTOM)];
    return { text, box: boxAround(corners) };
  });
  const confidences = letters.filter(({ text }) => text !== ' ').map(({ confidence }) => confidence);
  return {
    ...line,
    words,
    letters: confidences.length,
    confidence: sum(confidences) / Math.max(1, confidences.length),
  };
}

/** The finder also traces scraps of pictures and borders. A short scrap passes for text more easily than a long one. */
export function isText({ words, letters, confidence }: ReadLine): boolean {
  return (
    words.some(({ text }) => LETTER_OR_DIGIT.test(text)) &&
    confidence >= LEAST_CONFIDENCE + SHORTNESS_PENALTY / Math.sqrt(letters)
  );
}

/** About how many letters are read for certain in the longest few lines. */
export async function legibilityOf(page: Page, lines: Line[], linesTried = 5): Promise<number> {
  const longest = [...lines].sort((a, b) => lengthInBodies(b) - lengthInBodies(a)).slice(0, linesTried);
  let score = 0;
  for (const line of longest) {
    const { letters, confidence } = await readLine(page, line);
    score += (letters * Math.max(0, confidence - CHANCE_CONFIDENCE)) / (1 - CHANCE_CONFIDENCE);
  }
  return score;
}
