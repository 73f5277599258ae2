import { Problem } from './problem';
import { countOf, formatDate, formatDateAndTime } from './wording';

export const MOST_PAGES_PER_SESSION = 500;
export const SESSION_FULL = `A session holds at most ${MOST_PAGES_PER_SESSION} pages`;
const LONGEST_TITLE = 80;

export interface Session {
  id: string;
  title: string;
  createdAt: number;
  updatedAt: number;
  pageCount: number;
  /** The first page's, or null for an empty session. */
  thumbnailPath: string | null;
}

/** Where new pages go. A new session is created along with its first page, so a failed scan leaves no empty one. */
export interface Destination {
  sessionId: string;
  newTitle?: string;
}

export function roomIn(session: Pick<Session, 'pageCount'>): number {
  return MOST_PAGES_PER_SESSION - session.pageCount;
}

export function describeSession({ pageCount, updatedAt }: Session): string {
  return `${countOf(pageCount, 'page')} · ${formatDate(updatedAt)}`;
}

function tidy(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function titleError(typed: string): string | null {
  const title = tidy(typed);
  const length = [...title].length;
  if (/^[\s\p{Cf}]*$/u.test(title)) return 'Enter a title.';
  if (length > LONGEST_TITLE) return `A title can have at most ${LONGEST_TITLE} characters. This one has ${length}.`;
  return null;
}

export function parseTitle(typed: string): string {
  const error = titleError(typed);
  if (error) throw new Problem(error);
  return tidy(typed);
}

export function titleForScan(now: Date): string {
  return `Scan ${formatDateAndTime(now)}`;
}

export function titleForPdf(fileName: string): string {
  const title = [...tidy(fileName.replace(/\.pdf$/i, ''))].slice(0, LONGEST_TITLE).join('');
  return titleError(title) ? 'Imported PDF' : tidy(title);
}
