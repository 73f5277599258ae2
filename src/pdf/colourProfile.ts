import { layOutTables, letters, longs, shorts, zeros } from './binary';

const HEADER_LENGTH = 128;
const CURVE_POINTS = 64;
const D50_WHITE = [0.9642, 1, 0.82491];

function fixedPoint(values: number[]): number[] {
  return longs(...values.map((value) => Math.round(value * 0x10000)));
}

function typed(type: string, bytes: number[]): number[] {
  return [...letters(type), ...zeros(4), ...bytes];
}

function toneCurve(): number[] {
  const points = Array.from({ length: CURVE_POINTS }, (_, index) => {
    const encoded = index / (CURVE_POINTS - 1);
    const linear = encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
    return Math.round(linear * 0xffff);
  });
  return typed('curv', [...longs(CURVE_POINTS), ...shorts(...points)]);
}

/** sRGB as an ICC version 2 display profile. PDF/A requires one, to say what the images' colours mean. */
export function srgbProfile(): Uint8Array {
  const contents = {
    desc: typed('desc', [...longs(5), ...letters('sRGB\0'), ...zeros(78)]),
    cprt: typed('text', letters('No copyright\0')),
    wtpt: typed('XYZ ', fixedPoint(D50_WHITE)),
    rXYZ: typed('XYZ ', fixedPoint([0.43607, 0.22249, 0.01392])),
    gXYZ: typed('XYZ ', fixedPoint([0.38515, 0.71687, 0.09708])),
    bXYZ: typed('XYZ ', fixedPoint([0.14307, 0.06061, 0.7141])),
    rTRC: toneCurve(),
    gTRC: toneCurve(),
    bTRC: toneCurve(),
  };
  const count = Object.keys(contents).length;
  const bodyStart = HEADER_LENGTH + 4 + 12 * count;
  const { tables, body } = layOutTables(contents, bodyStart);
  const header = [
    ...longs(bodyStart + body.length, 0, 0x02100000),
    ...letters('mntrRGB XYZ '),
    ...shorts(2027, 1, 1, 0, 0, 0),
    ...letters('acsp'),
    ...zeros(28),
    ...fixedPoint(D50_WHITE),
    ...zeros(48),
  ];
  const directory = tables.flatMap(({ tag, offset, bytes }) => [...letters(tag), ...longs(offset, bytes.length)]);
  return Uint8Array.from([...header, ...longs(count), ...directory, ...body]);
}
