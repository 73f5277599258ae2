import { clamp } from '@/domain/numbers';
import { Problem } from '@/domain/problem';
import type { TextBlock } from '@/domain/recognition';
import { parseTitle, roomIn, SESSION_FULL, type Destination } from '@/domain/session';
import type { NewPage, PageKey, PageStore } from '@/domain/store';

import type { Database, Transaction } from './database';
import { replaceText, SUMMARY_COLUMNS, toColumns, toSummary, updatePage, type PageRow } from './pageRows';
import { touchSession } from './sessionStore';

async function addPage(transaction: Transaction, { sessionId, newTitle }: Destination, page: NewPage): Promise<void> {
  const now = Date.now();
  if (newTitle !== undefined) {
    await transaction.run(
      'INSERT INTO sessions (id, title, createdAt, updatedAt) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
      sessionId,
      parseTitle(newTitle),
      now,
      now,
    );
  }
  const session = await transaction.first<{ pageCount: number }>(
    'SELECT pageCount FROM sessions WHERE id = ?',
    sessionId,
  );
  if (!session) throw new Problem('That session was deleted');
  if (roomIn(session) === 0) throw new Problem(SESSION_FULL);

  const { capturePath, ...fields } = page;
  const columns = { ...toColumns(fields), sessionId, position: session.pageCount, updatedAt: now };
  const names = Object.keys(columns);
  await transaction.run(
    `INSERT INTO pages (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    ...Object.values(columns),
  );
  if (capturePath) await transaction.run('INSERT OR IGNORE INTO looseFiles VALUES (?, TRUE)', capturePath);
  await touchSession(transaction, sessionId);
}

/** Puts a page at a position, or as near to it as there is. The pages in between each step aside by one. */
async function movePage(transaction: Transaction, page: PageKey, position: number): Promise<void> {
  const current = await transaction.first<{ position: number; pageCount: number }>(
    'SELECT position, pageCount FROM pages JOIN sessions ON sessions.id = sessionId WHERE pages.id = ?',
    page.id,
  );
  if (!current) return;
  const from = current.position;
  const to = clamp(position, 0, current.pageCount - 1);
  await transaction.run(
    'UPDATE pages SET position = position + ? WHERE sessionId = ? AND position BETWEEN ? AND ?',
    Math.sign(from - to),
    page.sessionId,
    Math.min(from, to),
    Math.max(from, to),
  );
  await transaction.run('UPDATE pages SET position = ? WHERE id = ?', to, page.id);
}

export function createPageStore(database: Database): PageStore {
  return {
    async list(sessionId) {
      const sql = `SELECT ${SUMMARY_COLUMNS} FROM pages WHERE sessionId = ? ORDER BY position`;
      return (await database.all<PageRow>(sql, sessionId)).map(toSummary);
    },

    async summary(pageId) {
      const row = await database.first<PageRow>(`SELECT ${SUMMARY_COLUMNS} FROM pages WHERE id = ?`, pageId);
      return row && toSummary(row);
    },

    async get(pageId) {
      const row = await database.first<PageRow & { text: string | null }>(
        `SELECT ${SUMMARY_COLUMNS}, text FROM pages LEFT JOIN pageTexts ON pageId = id WHERE id = ?`,
        pageId,
      );
      return row && { ...toSummary(row), text: row.text ?? '' };
    },

    async idAt(sessionId, position) {
      const sql = 'SELECT id FROM pages WHERE sessionId = ? AND position = ?';
      return (await database.first<{ id: string }>(sql, sessionId, position))?.id ?? null;
    },

    async blocks(pageId) {
      const row = await database.first<{ blocks: string }>('SELECT blocks FROM textBlocks WHERE pageId = ?', pageId);
      return row ? (JSON.parse(row.blocks) as TextBlock[]) : [];
    },

    add: (destination, page) => database.write((transaction) => addPage(transaction, destination, page)),

    saveText: (page, text) =>
      database.write(async (transaction) => {
        const exists = await updatePage(transaction, page, { edited: 1, mayReplaceEdits: 0 });
        if (!exists) throw new Problem('This page was deleted');
        await replaceText(transaction, page.id, text);
        await touchSession(transaction, page.sessionId);
      }),

    move: (page, position) =>
      database.write(async (transaction) => {
        await movePage(transaction, page, position);
        await touchSession(transaction, page.sessionId);
      }),

    remove: (page) =>
      database.write(async (transaction) => {
        // Taking it from the end leaves no gap in the positions.
        await movePage(transaction, page, Infinity);
        await transaction.run('DELETE FROM pages WHERE id = ?', page.id);
        await touchSession(transaction, page.sessionId);
      }),
  };
}
