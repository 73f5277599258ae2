import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { blocksFor } from '../../dev/fakeRecognizers';
import { numberedPicture, numberOf } from './pictures';

export const upTo = (last, first = 1) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
export const newSession = (newTitle = 'पाठ') => ({ sessionId: randomUUID(), newTitle });

export async function until(isTrue) {
  while (!(await isTrue())) await setTimeout(1);
}

export function readingEnds({ store, queue }) {
  return until(async () => (await store.ocr.waitingCount()) === 0 && queue.status.getState().progress === null);
}

export async function capture(phone, app, pictures) {
  phone.nextScan = pictures;
  await app.captures.keep(await app.scanner.scan());
}

export async function scan(phone, app, pictures, destination = newSession()) {
  await capture(phone, app, pictures);
  const report = await app.captures.saveTo(destination);
  return { sessionId: destination.sessionId, report };
}

/** Starts the app and scans a session, of numbered pictures if given a count, and waits until it has been read. */
export async function startWithSession(phone, pictures = 1, title = undefined) {
  const app = await phone.start();
  const captures = Array.isArray(pictures) ? pictures : upTo(pictures).map(numberedPicture);
  const { sessionId } = await scan(phone, app, captures, newSession(title));
  await readingEnds(app);
  const pages = await app.store.pages.list(sessionId);
  return { app, store: app.store, session: await app.store.sessions.get(sessionId), pages, page: pages[0] };
}

export const pageNumbers = async ({ store }, sessionId) => (await store.pages.list(sessionId)).map(numberOf);
export const statuses = async ({ store }, sessionId) =>
  (await store.pages.list(sessionId)).map((page) => page.ocrStatus);

/** A recogniser that holds each page until the test gives its text. */
export function heldRecognizer() {
  const held = [];
  return {
    held,
    recognize: () => new Promise((resolve) => held.push(resolve)),
    isReading: () => until(() => held.length > 0),
    async answer(text, quarterTurns = 0) {
      await this.isReading();
      held.shift()({ blocks: blocksFor(text), quarterTurns });
    },
  };
}
