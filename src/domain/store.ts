import type { Page, PageImage, PageOrigin, PageSummary } from './page';
import type { TextBlock } from './recognition';
import type { Destination, Session } from './session';
import type { Settings } from './settings';
import type { Size } from './size';

/** The database. Each write is one transaction, and has reached the disk when its promise resolves. */
export interface Store {
  sessions: SessionStore;
  pages: PageStore;
  ocr: OcrStore;
  looseFiles: LooseFileStore;
  settings: SettingsStore;
  /** Pages whose text holds the query, in the library's order. */
  search(query: string, limit: number): Promise<SearchHit[]>;
  bytesUsed(): Promise<number>;
  subscribe(listener: (change: Change) => void): () => void;
}

export type Change =
  /** A session's title, date, thumbnail, or set or order of pages. */
  | { kind: 'session'; sessionId: string }
  /** One page's status, image or text. */
  | { kind: 'page'; sessionId: string; pageId: string }
  | { kind: 'settings' };

export type PageKey = Pick<PageSummary, 'id' | 'sessionId'>;

export interface SearchHit {
  pageId: string;
  sessionTitle: string;
  position: number;
}

export interface SessionStore {
  /** The most recently changed first. */
  list(): Promise<Session[]>;
  get(sessionId: string): Promise<Session | null>;
  rename(sessionId: string, title: string): Promise<void>;
  remove(sessionId: string): Promise<void>;
}

export interface NewPage extends PageImage, PageOrigin {
  id: string;
  /** The capture that it was made from, which becomes unwanted in the same transaction. */
  capturePath?: string;
}

export interface TurnedImage extends PageImage {
  sizeInPoints: Size | null;
}

export interface PageStore {
  list(sessionId: string): Promise<PageSummary[]>;
  summary(pageId: string): Promise<PageSummary | null>;
  get(pageId: string): Promise<Page | null>;
  idAt(sessionId: string, position: number): Promise<string | null>;
  blocks(pageId: string): Promise<TextBlock[]>;
  /** Adds a queued page at the session's end. */
  add(destination: Destination, page: NewPage): Promise<void>;
  saveText(page: PageKey, text: string): Promise<void>;
  move(page: PageKey, position: number): Promise<void>;
  remove(page: PageKey): Promise<void>;
}

/** The OCR state flow. `finish` and `fail` do nothing if the page was deleted or turned since it was loaded. */
export interface OcrStore {
  /** After a restart: pages left in processing go back to queued, or fail if that keeps happening. */
  recoverInterrupted(): Promise<void>;
  waitingCount(): Promise<number>;
  /** Marks the next page as processing. */
  claimNext(preferredSessionId: string | null): Promise<PageSummary | null>;
  finish(page: PageSummary, blocks: TextBlock[], upright?: TurnedImage): Promise<void>;
  fail(page: PageSummary, message: string): Promise<void>;
  /** Queues failed pages again. Edited text stays. */
  retry(pages: PageKey[]): Promise<void>;
  /** Queues a page again, with the user's leave to replace its edits. */
  rerun(page: PageKey): Promise<void>;
  /** Swaps in an image that the user turned, and reruns the page. */
  rerunTurned(page: PageSummary, image: TurnedImage): Promise<void>;
}

/**
 * A journal of the files that no page owns. A file is listed before it is written and leaves the list in the
 * transaction that gives it to a page, so a kill at any moment leaves no orphan.
 */
export interface LooseFileStore {
  reserve(paths: string[]): Promise<void>;
  /** Marks as unwanted those of the paths that no page took. */
  release(paths: string[]): Promise<void>;
  /** After a restart: nothing is being written any more. */
  releaseAll(): Promise<void>;
  unwanted(limit: number): Promise<string[]>;
  forget(paths: string[]): Promise<void>;
}

export interface SettingsStore {
  get(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
}
