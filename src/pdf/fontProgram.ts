import { layOutTables, letters, longs, shorts, zeros } from './binary';

export const FONT_NAME = 'PannaInvisible';
export const UNITS_PER_EM = 1000;
export const ADVANCE = 500;
export const ASCENT = 800;
export const DESCENT = -200;
export const BOUNDS = [0, DESCENT, ADVANCE, ASCENT];

/** Glyph 0 is the empty one that every font starts with. */
export const LETTER_GLYPH = 1;
export const MARK_GLYPH = 2;
const GLYPH_COUNT = 3;
const VERSION_ONE = 0x10000;

/** A letter is a rectangle, never painted: PDFium sizes its highlights by the outline. */
function rectangle(): number[] {
  const contours = 1;
  const lastPoint = 3;
  const instructions = 0;
  const onCurveFlags = [1, 1, 1, 1];
  const height = ASCENT - DESCENT;
  return [
    ...shorts(contours, ...BOUNDS, lastPoint, instructions),
    ...onCurveFlags,
    ...shorts(0, 0, ADVANCE, 0),
    ...shorts(DESCENT, height, 0, -height),
  ];
}

/** Fields are in the order of the OpenType specification's table of the same name. */
function fontTables(): Record<string, number[]> {
  const glyf = rectangle();
  const name = shorts(...letters(FONT_NAME));
  const emptyCharacterMap = shorts(4, 24, 0, 2, 2, 0, 0, 0xffff, 0, 0xffff, 1, 0);
  return {
    cmap: [...shorts(0, 1, 3, 1), ...longs(12), ...emptyCharacterMap],
    glyf,
    head: [
      ...longs(VERSION_ONE, VERSION_ONE, 0, 0x5f0f3cf5),
      ...shorts(3, UNITS_PER_EM),
      ...zeros(16),
      ...shorts(...BOUNDS, 0, 8, 2, 0, 0),
    ],
    hhea: [
      ...longs(VERSION_ONE),
      ...shorts(ASCENT, DESCENT, 0, ADVANCE, 0, 0, ADVANCE, 1),
      ...zeros(14),
      ...shorts(GLYPH_COUNT),
    ],
    hmtx: shorts(ADVANCE, 0, ADVANCE, 0, 0, 0),
    loca: shorts(0, 0, glyf.length / 2, glyf.length / 2),
    maxp: [...longs(VERSION_ONE), ...shorts(GLYPH_COUNT, 4, 1, 0, 0, 2), ...zeros(16)],
    name: [...shorts(0, 1, 18, 3, 1, 0x409, 6, name.length, 0), ...name],
    post: [...longs(3 * VERSION_ONE), ...zeros(28)],
  };
}

function checksum(bytes: number[]): number {
  return bytes.reduce((sum, byte, index) => (sum + (byte << (24 - 8 * (index % 4)))) | 0, 0);
}

/** The smallest TrueType file that readers accept, with one glyph for every letter and one for every mark. */
export function fontProgram(): Uint8Array {
  const contents = fontTables();
  const count = Object.keys(contents).length;
  const searchDepth = Math.floor(Math.log2(count));
  const searchRange = 16 * 2 ** searchDepth;
  const header = [...longs(VERSION_ONE), ...shorts(count, searchRange, searchDepth, 16 * count - searchRange)];
  const { tables, body } = layOutTables(contents, header.length + 16 * count);
  const directory = tables.flatMap(({ tag, offset, bytes }) => [
    ...letters(tag),
    ...longs(checksum(bytes), offset, bytes.length),
  ]);
  return Uint8Array.from([...header, ...directory, ...body]);
}
