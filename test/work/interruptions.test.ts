import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeEach, expect, jest, test } from '@jest/globals';
import { nat, sample } from 'fast-check';
import sharp from 'sharp';

import { deletePage, deleteSession, rotatePage } from '@/work/pageActions';
import { importPdf } from '@/work/pdfImport';

import { blocksFor } from '../../dev/fakeRecognizers';
import { withFolders } from '../../dev/node/files';
import { readingEnds } from '../support/actions';
import { numberedPicture, numberOf } from '../support/pictures';
import { TestPhone } from '../support/testPhone';

const DESTINATION = { sessionId: 'book', newTitle: 'पुस्तक' };
const FILE_WRITES = ['move', 'remove', 'create', 'writeJpeg', 'renderPage'];
const CAPTURES = [1, 2, 3].map(numberedPicture);
const IMPORTED = numberOf({ width: 40, height: 600 });
const [EDITED, ROTATED, MOVED, DELETED] = sample(nat(2), { seed: 4, numRuns: 4 });

/** Finds every page sideways, so that reading writes files too. */
const recognizer = {
  recognize: async (_uri, _language, { keepOrientation }) => ({
    blocks: blocksFor('पाठ'),
    quarterTurns: keepOrientation ? 0 : 1,
  }),
};

const read = (number) => ({ number, text: 'पाठ', isWide: true });

/**
 * An afternoon's work. `done` is the book once a step is acknowledged. A step that is cut short leaves the book as it
 * was or as it would have been, unless `cutShort` lists other outcomes.
 */
const STEPS = [
  {
    async act({ app }) {
      await app.captures.keep(await app.scanner.unclaimedCaptures());
      return (await app.captures.saveTo(DESTINATION)).saved === 3;
    },
    done: () => [1, 2, 3].map(read),
    // No capture is lost, but one that could not be collected comes back after the others.
    cutShort: [
      [1, 2, 3],
      [2, 3, 1],
      [1, 3, 2],
    ].map((order) => order.map(read)),
  },
  {
    act: ({ app, pages }) => rotatePage(app, pages[ROTATED], 1),
    done: (book) => book.with(ROTATED, { ...book[ROTATED], isWide: false }),
  },
  {
    act: ({ app, pages }) => app.store.pages.saveText(pages[EDITED], 'सुधार'),
    done: (book) => book.with(EDITED, { ...book[EDITED], text: 'सुधार' }),
  },
  {
    async act({ app }) {
      const request = {
        pdf: await app.pickers.pickPdf(),
        range: { from: 1, to: 1 },
        language: 'hi',
        destination: DESTINATION,
      };
      return (await importPdf(app, request, { signal: new AbortController().signal, onProgress() {} })).imported === 1;
    },
    done: (book) => [...book, read(IMPORTED)],
  },
  {
    act: ({ app, pages }) => app.store.pages.move(pages[MOVED], 3),
    done: (book) => [...book.toSpliced(MOVED, 1), book[MOVED]],
  },
  { act: ({ app, pages }) => deletePage(app, pages[DELETED]), done: (book) => book.toSpliced(DELETED, 1) },
  {
    act: async ({ app }) => app.exporter.run(await app.store.sessions.get('book'), 'pdf', 'share'),
    done: (book) => book,
  },
  { act: ({ app }) => deleteSession(app, 'book'), done: () => [] },
];

/** Works until the fault strikes, and returns the books that the user may now rightly find. */
async function workUntil(app, fault) {
  let book = [];
  const queueRests = () => Promise.race([readingEnds(app), fault.struck]);
  for (const step of STEPS) {
    const attempt = app.store.pages
      .list('book')
      .then((pages) => step.act({ app, pages }))
      .catch(() => false);
    const isAcknowledged = (await Promise.race([attempt, fault.killed.then(() => false)])) !== false;
    if (!isAcknowledged) return step.cutShort ?? [book, step.done(book)];
    book = step.done(book);
    await queueRests();
    if (fault.hasStruck) break;
  }
  return [book];
}

function plantFault(phone, kind, writesBefore) {
  const fault = { hasStruck: false };
  let writes = 0;
  fault.struck = new Promise((strike) => {
    phone.beforeCall = async (name, values) => {
      // A kill anywhere in a transaction comes to the same as one just before its commit.
      const isWrite =
        FILE_WRITES.includes(name) || values[0] === 'COMMIT' || (name === 'runAsync' && kind === 'failing');
      if (!isWrite || writes++ !== writesBefore) return;
      if (name === 'writeJpeg') await writeFile(await withFolders(values[1]), 'half a picture');
      if (kind === 'killing the app at') await phone.kill();
      fault.hasStruck = true;
      strike();
      if (kind === 'failing') throw new Error('The write failed');
    };
  });
  fault.killed = kind === 'failing' ? new Promise(() => {}) : fault.struck;
  return fault;
}

/** Restarts, saves whatever captures are offered and retries whatever failed, as a user would. */
async function recover(phone) {
  phone.beforeCall = () => {};
  const app = await phone.start();
  await app.captures.saveTo(DESTINATION);
  await app.store.ocr.retry((await app.store.pages.list('book')).filter((page) => page.ocrStatus === 'failed'));
  await readingEnds(app);

  const book = [];
  const files = [];
  for (const { id, position, imagePath, thumbnailPath } of await app.store.pages.list('book')) {
    const { info } = await sharp(app.files.documentUri(imagePath)).toBuffer({ resolveWithObject: true });
    book[position] = {
      number: numberOf(info),
      isWide: info.width > info.height,
      text: (await app.store.pages.get(id)).text,
    };
    files.push(join('documents', imagePath), join('documents', thumbnailPath));
  }
  return { book, files: files.sort() };
}

// Tidying that fails is logged, and here it fails on purpose.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

test.each(['failing', 'killing the app at'])(
  '%s each write in turn loses no acknowledged page or edit, and orphans no file',
  async (kind) => {
    let writesBefore = 0;
    for (let hasStruck = true; hasStruck; writesBefore++) {
      const phone = new TestPhone({ recognizer });
      const app = await phone.start();
      await phone.leaveInCache('scanner', CAPTURES);
      const fault = plantFault(phone, kind, writesBefore);
      const rightBooks = await workUntil(app, fault);
      const { book, files } = await recover(phone);
      expect(rightBooks).toContainEqual(book);
      expect(await phone.filesLeft()).toEqual(files);
      await phone.kill();
      hasStruck = fault.hasStruck;
    }
    expect(writesBefore).toBeGreaterThan(80);
  },
  600_000,
);
