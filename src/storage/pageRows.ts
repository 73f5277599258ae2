import { asStoredText, type PageSummary } from '@/domain/page';
import { fold } from '@/domain/search/fold';
import type { PageKey, TurnedImage } from '@/domain/store';

import type { SqlValue, Transaction } from './database';

export const SUMMARY_COLUMNS = `
  pages.id, sessionId, position, imagePath, thumbnailPath, width, height, widthInPoints, heightInPoints,
  source, sourcePdfName, sourcePdfPage, language, ocrStatus, ocrError, turnedByUser, edited, pages.updatedAt,
  EXISTS (SELECT 1 FROM pageTexts WHERE pageId = pages.id) AS hasText`;

export interface PageRow extends Omit<PageSummary, 'sizeInPoints' | 'turnedByUser' | 'edited' | 'hasText'> {
  widthInPoints: number | null;
  heightInPoints: number | null;
  turnedByUser: number;
  edited: number;
  hasText: number;
}

export function toSummary({ widthInPoints, heightInPoints, ...row }: PageRow): PageSummary {
  return {
    ...row,
    sizeInPoints: widthInPoints && heightInPoints ? { width: widthInPoints, height: heightInPoints } : null,
    turnedByUser: row.turnedByUser === 1,
    edited: row.edited === 1,
    hasText: row.hasText === 1,
  };
}

/** The columns of a whole page, or of its image alone. */
export function toColumns({ sizeInPoints, ...fields }: TurnedImage): Record<string, SqlValue> {
  return { ...fields, widthInPoints: sizeInPoints?.width ?? null, heightInPoints: sizeInPoints?.height ?? null };
}

/** Sets columns of one page and announces it. Returns false if the page is gone. */
export async function updatePage(
  transaction: Transaction,
  page: PageKey,
  columns: Record<string, SqlValue>,
): Promise<boolean> {
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  const changed = await transaction.run(
    `UPDATE pages SET ${assignments.join(', ')}, updatedAt = ? WHERE id = ?`,
    ...Object.values(columns),
    Date.now(),
    page.id,
  );
  transaction.announce({ kind: 'page', sessionId: page.sessionId, pageId: page.id });
  return changed > 0;
}

/** A page without text has no row, which is how lists tell without loading any. */
export async function replaceText(transaction: Transaction, pageId: string, text: string): Promise<void> {
  const stored = asStoredText(text);
  await transaction.run('DELETE FROM pageTexts WHERE pageId = ?', pageId);
  if (stored === '') return;
  await transaction.run(
    'INSERT INTO pageTexts (pageId, searchText, text) VALUES (?, ?, ?)',
    pageId,
    fold(stored),
    stored,
  );
}
