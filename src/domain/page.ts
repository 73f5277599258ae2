import type { Language } from './language';
import { STORAGE_FULL } from './problem';
import type { Size } from './size';

export type OcrStatus = 'queued' | 'processing' | 'done' | 'failed';

/** A page that takes the app down this often is marked failed rather than tried for ever. */
export const MOST_INTERRUPTED_ATTEMPTS = 3;
export const KEEPS_INTERRUPTING = 'Panna closed three times while reading this page';
export const IMAGE_MISSING = 'Image missing';

/** Paths are relative to the documents folder, which iOS moves when it updates an app. */
export interface PageImage extends Size {
  imagePath: string;
  thumbnailPath: string;
}

export interface PageOrigin {
  source: 'camera' | 'pdf';
  sourcePdfName: string | null;
  sourcePdfPage: number | null;
  /** The paper size of an imported page. A photograph has none. */
  sizeInPoints: Size | null;
  language: Language;
}

/** A page without its text, which lists have no use for. */
export interface PageSummary extends PageImage, PageOrigin {
  id: string;
  sessionId: string;
  position: number;
  ocrStatus: OcrStatus;
  ocrError: string | null;
  turnedByUser: boolean;
  edited: boolean;
  hasText: boolean;
  updatedAt: number;
}

export interface Page extends PageSummary {
  text: string;
}

/** Asked before anything that reads an edited page again. */
export const REPLACE_EDITS_QUESTION = {
  title: 'Replace your edits?',
  message: 'The page will be read again, and the new text will replace your corrections.',
};

/** Text pasted from a PDF can hold a NUL, at which SQLite would cut it short. */
export function asStoredText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC');
}

export function isWaiting({ ocrStatus }: PageSummary): boolean {
  return ocrStatus === 'queued' || ocrStatus === 'processing';
}

/** What a page has to say beyond its status. An engine's own error message is stored but is no help on screen. */
export function remarkOn({ ocrStatus, ocrError, hasText, edited }: PageSummary): string | null {
  if (ocrStatus === 'failed') {
    const known = [IMAGE_MISSING, KEEPS_INTERRUPTING, STORAGE_FULL].find((reason) => reason === ocrError);
    return known ?? "Couldn't be read";
  }
  return ocrStatus === 'done' && !hasText && !edited ? 'No text found' : null;
}
