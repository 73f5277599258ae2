import type { Recognizer, TextBlock } from '@/domain/recognition';
import { type Size } from './geometry';
import { clamp } from './numbers';
import { inReadingOrder } from './layout/readingOrder';
import { loadModels, type OpenPage } from './models';
import { traceAsItLies, traceUpright } from './orientation';
import { isText, readLine, type ReadLine, type Word } from './readLine';
import type { Runtime } from './runtime';

/** A ring or a twig in a photograph can pass for one letter, but hardly for two in a row. */
const TWO_LETTERS = /[0-9A-Za-z\u0901-\u0963०-९]{2}/;

/** Loads the models on first use. A load that fails is tried again for the next page. */
export function createRecognizer(runtime: Runtime): Recognizer {
  let models: Promise<OpenPage> | null = null;

  return {
    async recognize(imagePath, _language, options) {
      models ??= loadModels(runtime).catch((error: unknown) => {
        models = null;
        throw error;
      });
      const openPage = await models;
      const image = await runtime.decodeGrey(imagePath);
      const { page, lines } = options?.keepOrientation
        ? await traceAsItLies(openPage(image, 0))
        : await traceUpright((turns) => openPage(image, turns));

      const read: ReadLine[] = [];
      for (const line of lines) read.push(await readLine(page, line));

      const blocks = inReadingOrder(read.filter(isText))
        .map(wordsOfRow)
        .flatMap((words, line) => words.map((word) => blockOf(word, line, page)));
      const hasText = blocks.some(({ text }) => TWO_LETTERS.test(text));
      return hasText ? { blocks, quarterTurns: page.quarterTurns } : { blocks: [], quarterTurns: 0 };
    },
  };
}

/** Dots that stand alone in a row of several parts are the ends of a leader that joins them. */
function wordsOfRow(row: ReadLine[]): Word[] {
  return row.flatMap(({ words }) => words).filter(({ text }) => row.length === 1 || !/^\.+$/.test(text));
}

function blockOf({ text, box }: Word, line: number, { width, height }: Size): TextBlock {
  const x = clamp(box.left / width, 0, 1);
  const y = clamp(box.top / height, 0, 1);
  return { text, x, y, w: clamp(box.right / width, 0, 1) - x, h: clamp(box.bottom / height, 0, 1) - y, line };
}
