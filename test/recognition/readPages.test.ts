import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PDFDocument } from 'pdf-lib/cjs';

import { pageOf, RAIN, SCHOOL, scratchFolder } from './pages';

let folder: string;

beforeEach(() => {
  folder = mkdtempSync(join(scratchFolder, 'job-'));
  mkdirSync(join(folder, 'pages/inner'), { recursive: true });
});

function readPages(...words: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/read-pages.ts', '--threads', '1', ...words], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder },
  });
}

const textIn = (path: string) => readFileSync(join(folder, path), 'utf8');

test("writes each image's text at the same relative path", async () => {
  await pageOf(SCHOOL).toFile(join(folder, 'pages/school.png'));
  await pageOf(RAIN).toFile(join(folder, 'pages/inner/rain.JPEG'));

  expect(readPages('pages', 'out').status).toBe(0);
  expect([textIn('out/school.txt'), textIn('out/inner/rain.txt')]).toEqual([SCHOOL.join('\n'), RAIN.join('\n')]);
});

test('puts every page upright in the PDF', async () => {
  await pageOf(SCHOOL).rotate(90).toFile(join(folder, 'pages/sideways.png'));
  await pageOf(RAIN).withMetadata({ orientation: 6 }).toFile(join(folder, 'pages/wrong-exif.jpg'));

  readPages('pages', 'out', '--pdf', 'book.pdf');

  const pdf = await PDFDocument.load(readFileSync(join(folder, 'book.pdf'), 'base64'));
  expect(pdf.getPages().map((page) => page.getWidth() > page.getHeight())).toEqual([true, true]);
});

test('names an unreadable image and fails, but still reads the others', async () => {
  writeFileSync(join(folder, 'pages/broken.jpg'), 'not an image');
  await pageOf(SCHOOL).toFile(join(folder, 'pages/school.jpg'));

  expect(readPages('pages', 'out')).toMatchObject({ status: 1, stderr: expect.stringContaining('broken.jpg') });
  expect(textIn('out/school.txt')).toBe(SCHOOL.join('\n'));
});

test.each([
  ['pages', 'Usage'],
  ['missing out', 'is not a folder'],
  ['pages out', 'no .jpg or .png files'],
  ['pages out --threads two', '--threads takes a whole number'],
])('explains why it refuses "%s"', (command, reason) => {
  expect(readPages(...command.split(' '))).toMatchObject({ status: 1, stderr: expect.stringContaining(reason) });
});
