import { clamp, median } from '@/domain/numbers';
import { linesOf, type TextBlock } from '@/domain/recognition';

import { ASCENT, DESCENT, UNITS_PER_EM } from './fontProgram';
import { letterCount } from './layerText';
import type { Rectangle } from './pageLayout';

// A PDF has no words or lines: each reader guesses them from distances. These shares of the font size keep all the
// guesses right.
const NARROWEST_LETTER = 0.15;
const NARROWEST_GAP = 0.15;
/** In a line of single letters, such as "॥ ३ ॥", anything narrower is taken for letter-spacing. */
const NARROWEST_GAP_BETWEEN_LETTERS = 0.45;
/** Anything wider is taken for the gap between columns. */
const WIDEST_GAP = 0.5;
/** How far a word may leave its ink to keep its line level. Past that, the line follows the ink. */
const LEVELLING = 0.35;
/** Lines that come closer are taken for one. */
const LINE_CLEARANCE = 0.55;
/** Letters that are more slender than this are taken for one letter printed twice. */
const TALLEST_LETTER_IN_WIDTHS = 4;
const MIDDLE_ABOVE_BASELINE = (ASCENT + DESCENT) / 2 / UNITS_PER_EM;
/** As a share of the page's width. A final mark that lies on the very edge is taken to be off the page. */
const RIGHT_EDGE = 0.9995;

/** In points, with y upwards. */
export interface PlacedWord {
  text: string;
  letters: number;
  left: number;
  baseline: number;
  width: number;
  fontSize: number;
}

function placeLine(line: TextBlock[], image: Rectangle): PlacedWord[] {
  const boxes = line.map(({ text, x, y, w, h }) => ({
    text,
    letters: letterCount(text),
    left: image.left + x * image.width,
    middle: image.bottom + (1 - y - h / 2) * image.height,
    width: Math.min(w, RIGHT_EDGE - x) * image.width,
    height: h * image.height,
  }));
  const letterWidth = median(boxes.map((box) => box.width / box.letters));
  const height = median(boxes.map((box) => box.height));
  const fontSize = Math.max(0.1, Math.min(height, TALLEST_LETTER_IN_WIDTHS * letterWidth));
  const middles = boxes.map((box) => box.middle);
  const level = (Math.min(...middles) + Math.max(...middles)) / 2;
  const narrowestGap = boxes.every((box) => box.letters === 1) ? NARROWEST_GAP_BETWEEN_LETTERS : NARROWEST_GAP;

  // A thin word, such as a danda, can stand too close to the next for a gap to fit, so the next one gives way.
  for (let index = 1; index < boxes.length; index++) {
    const previous = boxes[index - 1];
    const earliest = previous.left + (NARROWEST_LETTER * previous.letters + narrowestGap) * fontSize;
    boxes[index].left = Math.max(boxes[index].left, earliest);
  }

  return boxes.map(({ text, letters, left, middle, width }, index) => {
    const pitch = index + 1 < boxes.length ? boxes[index + 1].left - left : null;
    const fitted =
      pitch === null ? width : clamp(width, pitch - WIDEST_GAP * fontSize, pitch - narrowestGap * fontSize);
    const levelled = clamp(level, middle - LEVELLING * fontSize, middle + LEVELLING * fontSize);
    const baseline = levelled - MIDDLE_ABOVE_BASELINE * fontSize;
    return { text, letters, left, baseline, width: Math.max(fitted, NARROWEST_LETTER * letters * fontSize), fontSize };
  });
}

/** On a tilted page a line can start level with the end of the last one. Then its first word steps aside. */
function clearOf(previous: PlacedWord | undefined, line: PlacedWord[]): PlacedWord[] {
  const [first] = line;
  if (!previous || first.left >= previous.left + previous.width) return line;
  const clearance = LINE_CLEARANCE * Math.max(first.fontSize, previous.fontSize);
  const below = previous.baseline - first.baseline;
  if (Math.abs(below) >= clearance) return line;
  return [{ ...first, baseline: previous.baseline + (below > 0 ? -clearance : clearance) }, ...line.slice(1)];
}

export function placeWords(blocks: TextBlock[], image: Rectangle): PlacedWord[] {
  const words: PlacedWord[] = [];
  for (const line of linesOf(blocks)) words.push(...clearOf(words.at(-1), placeLine(line, image)));
  return words;
}
