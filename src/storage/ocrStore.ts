import { KEEPS_INTERRUPTING, MOST_INTERRUPTED_ATTEMPTS, type PageSummary } from '@/domain/page';
import { textOf, type TextBlock } from '@/domain/recognition';
import type { OcrStore } from '@/domain/store';

import type { Database, Transaction } from './database';
import { replaceText, SUMMARY_COLUMNS, toColumns, toSummary, updatePage, type PageRow } from './pageRows';
import { touchSession } from './sessionStore';

const IS_WAITING = "ocrStatus IN ('queued', 'processing')";
const CLEAN_SLATE = { ocrError: null, interruptedAttempts: 0, mayReplaceEdits: 0 };
const RERUN = { ...CLEAN_SLATE, ocrStatus: 'queued', mayReplaceEdits: 1 };

async function replaceBlocks(transaction: Transaction, pageId: string, blocks: TextBlock[]): Promise<void> {
  await transaction.run('REPLACE INTO textBlocks (pageId, blocks) VALUES (?, ?)', pageId, JSON.stringify(blocks));
}

/** The page's state now, or null if the image that was being read is no longer the page's. */
function stateOf(transaction: Transaction, page: PageSummary): Promise<{ keepsEdits: number } | null> {
  const sql = 'SELECT edited AND NOT mayReplaceEdits AS keepsEdits FROM pages WHERE id = ? AND imagePath = ?';
  return transaction.first(sql, page.id, page.imagePath);
}

export function createOcrStore(database: Database): OcrStore {
  return {
    recoverInterrupted: () =>
      database.write(async (transaction) => {
        await transaction.run(
          `UPDATE pages SET ocrStatus = 'queued', interruptedAttempts = interruptedAttempts + 1
           WHERE ${IS_WAITING} AND ocrStatus = 'processing'`,
        );
        await transaction.run(
          `UPDATE pages SET ocrStatus = 'failed', ocrError = ? WHERE ${IS_WAITING} AND interruptedAttempts >= ?`,
          KEEPS_INTERRUPTING,
          MOST_INTERRUPTED_ATTEMPTS,
        );
      }),

    async waitingCount() {
      const row = await database.first<{ count: number }>(`SELECT count(*) AS count FROM pages WHERE ${IS_WAITING}`);
      return row?.count ?? 0;
    },

    claimNext: (preferredSessionId) =>
      database.write(async (transaction) => {
        // A page can only be in processing here if its result could not be saved, so it goes first.
        const row = await transaction.first<PageRow>(
          `SELECT ${SUMMARY_COLUMNS} FROM pages JOIN sessions ON sessions.id = sessionId WHERE ${IS_WAITING}
           ORDER BY ocrStatus = 'processing' DESC, sessionId IS ? DESC, createdAt, sessionId, position LIMIT 1`,
          preferredSessionId,
        );
        if (!row) return null;
        await updatePage(transaction, row, { ocrStatus: 'processing' });
        return toSummary({ ...row, ocrStatus: 'processing' });
      }),

    finish: (page, blocks, upright) =>
      database.write(async (transaction) => {
        const state = await stateOf(transaction, page);
        if (!state) return;
        const image = upright && toColumns(upright);
        await updatePage(transaction, page, { ...CLEAN_SLATE, ...image, ocrStatus: 'done', edited: state.keepsEdits });
        await replaceBlocks(transaction, page.id, blocks);
        if (!state.keepsEdits) await replaceText(transaction, page.id, textOf(blocks));
        if (upright) transaction.announce({ kind: 'session', sessionId: page.sessionId });
      }),

    fail: (page, message) =>
      database.write(async (transaction) => {
        if (!(await stateOf(transaction, page))) return;
        await updatePage(transaction, page, { ocrStatus: 'failed', ocrError: message });
      }),

    retry: (pages) =>
      database.write(async (transaction) => {
        for (const page of pages) await updatePage(transaction, page, { ...CLEAN_SLATE, ocrStatus: 'queued' });
      }),

    rerun: (page) =>
      database.write(async (transaction) => {
        await updatePage(transaction, page, RERUN);
      }),

    rerunTurned: (page, image) =>
      database.write(async (transaction) => {
        if (!(await stateOf(transaction, page))) throw new Error('The page has another image now.');
        await updatePage(transaction, page, { ...RERUN, ...toColumns(image), turnedByUser: 1 });
        await replaceBlocks(transaction, page.id, []);
        await touchSession(transaction, page.sessionId);
      }),
  };
}
