import { ADVANCE, UNITS_PER_EM } from './fontProgram';
import { encodeText } from './invisibleFont';
import type { Rectangle } from './pageLayout';
import type { PlacedWord } from './placement';

export const IMAGE_RESOURCE = 'Scan';
export const FONT_RESOURCE = 'F';

export function imageOperators({ left, bottom, width, height }: Rectangle): string {
  const matrix = [width, 0, 0, height, left, bottom].map((value) => value.toFixed(3)).join(' ');
  return `q ${matrix} cm /${IMAGE_RESOURCE} Do Q\n`;
}

function wordOperators({ text, letters, left, baseline, width, fontSize }: PlacedWord, index: number): string {
  // Readers merge neighbours of one size into a run and then space it evenly, which moves highlights off their words.
  const size = fontSize + 0.01 * (index % 2);
  const stretch = (100 * width) / (letters * size * (ADVANCE / UNITS_PER_EM));
  const position = `1 0 0 1 ${left.toFixed(3)} ${baseline.toFixed(3)} Tm`;
  return `/${FONT_RESOURCE} ${size.toFixed(3)} Tf ${stretch.toFixed(3)} Tz ${position} ${encodeText(`${text} `)} Tj`;
}

/** Render mode 3 is text that can be found and selected but is not painted. */
export function textOperators(words: PlacedWord[]): string {
  return words.length === 0 ? '' : `BT 3 Tr\n${words.map(wordOperators).join('\n')}\nET\n`;
}
