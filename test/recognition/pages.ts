import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';

import { type RecognitionOptions, textOf } from '@/domain/recognition';

import { createNodeRecognizer } from '../../dev/node/recognizer';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  'Page',
);

export const SCHOOL = [
  'हमारे गाँव में एक छोटा विद्यालय है।',
  'वहाँ रोज़ सुबह बच्चे पढ़ने आते हैं।',
  'आँगन में नीम का पुराना पेड़ खड़ा है।',
  'उसकी छाया में कक्षाएँ लगती हैं और',
  'शाम को सब मिलकर खेल खेलते हैं।',
];
export const RAIN = [
  'इस साल बारिश समय से पहले आई।',
  'किसानों ने खेतों में धान बो दिया है।',
  'नदी का पानी पुल तक पहुँच गया था।',
  'लोग नाव से बाज़ार जाने लगे लेकिन',
  'किसी का कोई नुकसान नहीं हुआ।',
];
export const TRAIN = [
  'नई रेलगाड़ी अगले महीने से चलेगी।',
  'इससे शहर का सफ़र आसान होगा।',
  'टिकट खिड़की सुबह से खुली रहेगी।',
  'यात्रियों के लिए पीने का पानी और',
  'बैठने की जगह भी बनाई जा रही है।',
];

export const scratchFolder = mkdtempSync(join(tmpdir(), 'panna-pages-'));
afterAll(() => rmSync(scratchFolder, { recursive: true }));

const recognizer = createNodeRecognizer({ threads: 1 });

export function drawPage(width: number, height: number, draw: (pen: SKRSContext2D) => void = () => {}) {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = 'black';
  draw(pen);
  return sharp(Buffer.from(canvas.data()), { raw: { width, height, channels: 4 } });
}

/** `y` is the first line's baseline. */
export function write(pen: SKRSContext2D, lines: string[], x: number, y: number, size = 32) {
  pen.font = `${size}px Page`;
  lines.forEach((line, index) => pen.fillText(line, x, y + index * size * 1.5));
}

export function pageOf(lines: string[]) {
  return drawPage(900, 500, (pen) => write(pen, lines, 80, 120));
}

export async function recognize(page: Sharp, options?: RecognitionOptions) {
  const path = join(scratchFolder, 'page.jpg');
  await page.jpeg({ quality: 90 }).toFile(path);
  return recognizer.recognize(path, 'hi', options);
}

export async function readLines(page: Sharp) {
  return textOf((await recognize(page)).blocks).split('\n');
}
