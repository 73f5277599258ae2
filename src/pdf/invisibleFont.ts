import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib/cjs';

import { ADVANCE, ASCENT, BOUNDS, DESCENT, FONT_NAME, fontProgram, LETTER_GLYPH, MARK_GLYPH } from './fontProgram';

const CODE_COUNT = 0x10000;
const MOST_RANGES_PER_BLOCK = 100;

function hex(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Text as the font takes it: each character's code is its UTF-16 unit, in typing order rather than shaped. */
export function encodeText(text: string): string {
  let codes = '';
  for (let index = 0; index < text.length; index++) codes += hex(text.charCodeAt(index));
  return `<${codes}>`;
}

function nonspacingMarks(): number[] {
  const isMark = /\p{Mn}/u;
  const marks: number[] = [];
  for (let code = 0; code < CODE_COUNT; code++) {
    if (isMark.test(String.fromCharCode(code))) marks.push(code);
  }
  return marks;
}

function glyphMap(marks: number[]): Uint8Array {
  const map = new Uint8Array(2 * CODE_COUNT);
  for (let code = 0; code < CODE_COUNT; code++) map[2 * code + 1] = LETTER_GLYPH;
  for (const code of marks) map[2 * code + 1] = MARK_GLYPH;
  return map;
}

function unicodeMap(): string {
  const ranges = Array.from({ length: 256 }, (_, highByte) => highByte << 8)
    .filter((first) => first < 0xd800 || first > 0xdfff)
    .map((first) => `<${hex(first)}> <${hex(first + 0xff)}> <${hex(first)}>`);
  const blocks: string[] = [];
  for (let start = 0; start < ranges.length; start += MOST_RANGES_PER_BLOCK) {
    const block = ranges.slice(start, start + MOST_RANGES_PER_BLOCK);
    blocks.push(`${block.length} beginbfrange`, ...block, 'endbfrange');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** A font that can carry any text in the Basic Multilingual Plane. Marks have no width, as pdf.js insists. */
export function registerInvisibleFont(context: PDFContext): PDFRef {
  const marks = nonspacingMarks();
  const program = fontProgram();
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: FONT_NAME,
    Flags: 4,
    FontBBox: BOUNDS,
    Ascent: ASCENT,
    Descent: DESCENT,
    CapHeight: ASCENT,
    ItalicAngle: 0,
    StemV: 80,
    FontFile2: context.register(context.stream(program, { Length1: program.length })),
  });
  const descendant = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: FONT_NAME,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
    FontDescriptor: context.register(descriptor),
    DW: ADVANCE,
    W: marks.flatMap((code) => [code, [0]]),
    CIDToGIDMap: context.register(context.flateStream(glyphMap(marks))),
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendant)],
      ToUnicode: context.register(context.stream(unicodeMap())),
    }),
  );
}
