import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { messageOf } from '@/domain/problem';
import { type Recognition, textOf } from '@/domain/recognition';
import { JPEG_QUALITIES } from '@/domain/settings';
import { startPdf, type PdfWriter } from '@/pdf/pdfWriter';

import { encodeJpeg } from './node/images';
import { createNodeRecognizer } from './node/recognizer';

const USAGE = 'Usage: npm run -s read-pages -- <pages folder> <out folder> [--pdf <file>] [--threads <n>]';
const IMAGE_ENDING = /\.(jpe?g|png)$/i;
const LANGUAGE = 'other';

interface Job {
  pagesFolder: string;
  outFolder: string;
  pdfPath?: string;
  threads?: number;
}

function parseJob(): Job {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { pdf: { type: 'string' }, threads: { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error('Name a folder of pages and a folder for their text.');
  if (values.pdf === '') throw new Error('--pdf takes the name of a file.');
  if (values.threads !== undefined && !/^[1-9]\d{0,2}$/.test(values.threads)) {
    throw new Error(`--threads takes a whole number from 1 to 999, not "${values.threads}".`);
  }
  // npm runs scripts in the project's root, wherever the command was typed.
  const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);
  const [pagesFolder, outFolder] = positionals.map(fromCaller);
  const threads = values.threads === undefined ? undefined : Number(values.threads);
  return { pagesFolder, outFolder, pdfPath: values.pdf && fromCaller(values.pdf), threads };
}

function imagesUnder(folder: string): string[] {
  const isFolder = (path: string): boolean => statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
  if (!isFolder(folder)) throw new Error(`${folder} is not a folder.`);
  const images = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => IMAGE_ENDING.test(path) && !isFolder(join(folder, path)))
    .sort();
  if (images.length === 0) throw new Error(`There are no .jpg or .png files under ${folder}.`);
  return images;
}

function createFile(path: string, text: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
}

function createPdf(path: string, title: string): PdfWriter {
  createFile(path, '');
  const write = (bytes: Uint8Array): void => appendFileSync(path, bytes);
  return startPdf(write, { title, language: LANGUAGE, pageSize: 'original', id: randomUUID(), createdAt: new Date() });
}

async function addPage(pdf: PdfWriter, imagePath: string, { blocks, quarterTurns }: Recognition): Promise<void> {
  const { jpeg, size } = await encodeJpeg(imagePath, { quality: JPEG_QUALITIES.medium, quarterTurns });
  await pdf.addPage({ jpeg, size, sizeInPoints: null, blocks, text: textOf(blocks) });
}

async function readPages(): Promise<void> {
  const { pagesFolder, outFolder, pdfPath, threads } = parseJob();
  const images = imagesUnder(pagesFolder);
  mkdirSync(outFolder, { recursive: true });
  if (threads) sharp.concurrency(threads);
  const recognizer = createNodeRecognizer({ threads });
  const textNames = new Set<string>();
  let pdf: PdfWriter | undefined;

  for (const image of images) {
    try {
      const imagePath = join(pagesFolder, image);
      const recognition = await recognizer.recognize(imagePath, LANGUAGE);
      // Of a.jpg and a.png, the second becomes a.png.txt.
      const plainName = image.replace(IMAGE_ENDING, '.txt');
      createFile(join(outFolder, textNames.has(plainName) ? `${image}.txt` : plainName), textOf(recognition.blocks));
      textNames.add(plainName);
      if (pdfPath) await addPage((pdf ??= createPdf(pdfPath, basename(pagesFolder))), imagePath, recognition);
    } catch (error) {
      fail(`${image}: ${messageOf(error)}`);
    }
  }
  pdf?.finish();
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

readPages().catch((error: unknown) => fail(`${messageOf(error)}\n${USAGE}`));
