import { clamp } from '@/domain/numbers';
import type { Recognizer, TextBlock } from '@/domain/recognition';
import type { Size } from '@/domain/size';

import { inReadingOrder } from './layout/readingOrder';
import { loadModels, type OpenPage } from './models';
import { traceAsItLies, traceUpright } from './orientation';
import { isText, readLine, type ReadLine, type Word } from './readLine';
import type { Runtime } from './runtime';

const SURE = 0.95;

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

      const text = read.filter(isText);
      if (text.every(couldBeScrap)) return { blocks: [], quarterTurns: 0 };

      const blocks = inReadingOrder(text)
        .map(wordsOfRow)
        .flatMap((words, line) => words.map((word) => blockOf(word, line, page)));
      return { blocks, quarterTurns: page.quarterTurns };
    },
  };
}

/** A ring or a twig in a photograph can pass for a letter or two, so a page with nothing more has no text. */
function couldBeScrap({ letters, confidence }: ReadLine): boolean {
  return letters === 1 || (letters === 2 && confidence < SURE);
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
