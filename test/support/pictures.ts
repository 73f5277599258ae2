import { createHash } from 'node:crypto';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

import { drawSample, SAMPLE_SIZE } from '../../dev/samples/drawSample';

const FONTS = '@expo-google-fonts/noto-sans-devanagari';
GlobalFonts.registerFromPath(require.resolve(`${FONTS}/400Regular/NotoSansDevanagari_400Regular.ttf`), 'Devanagari');
GlobalFonts.registerFromPath(
  require.resolve(`${FONTS}/600SemiBold/NotoSansDevanagari_600SemiBold.ttf`),
  'DevanagariSemiBold',
);

export function printedPage(sample) {
  const canvas = createCanvas(SAMPLE_SIZE.width, SAMPLE_SIZE.height);
  drawSample(canvas.getContext('2d'), sample);
  return canvas.encode('jpeg', 90);
}

export function blankPicture(width = 30, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

const NUMBERED_SHORT_SIDE = 16;

/** A picture that carries its number in the length of its long side, where saving and turning leave it. */
export const numberedPicture = (number) => blankPicture(NUMBERED_SHORT_SIDE, NUMBERED_SHORT_SIDE + number);
export const numberOf = ({ width, height }) => Math.max(width, height) - NUMBERED_SHORT_SIDE;

/** Seeded noise, which takes a little over this many bytes once it is stored. */
export function grainyPicture(bytes) {
  const side = Math.round(Math.sqrt(bytes * 1.35));
  const noise = createHash('shake128', { outputLength: side * side }).digest();
  return sharp(noise, { raw: { width: side, height: side, channels: 1 } })
    .jpeg({ quality: 92 })
    .toBuffer();
}
