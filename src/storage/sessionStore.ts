import { parseTitle, type Session } from '@/domain/session';
import type { SessionStore } from '@/domain/store';

import type { Database, Transaction } from './database';

const SELECT_SESSIONS = `
  SELECT *, (SELECT thumbnailPath FROM pages WHERE sessionId = sessions.id AND position = 0) AS thumbnailPath
  FROM sessions`;

/** Records that the user changed a session. Recognition never calls this, so the library holds still while it works. */
export async function touchSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.run(
    `UPDATE sessions SET updatedAt = ?, pageCount = (SELECT count(*) FROM pages WHERE sessionId = sessions.id)
     WHERE id = ?`,
    Date.now(),
    sessionId,
  );
  transaction.announce({ kind: 'session', sessionId });
}

export function createSessionStore(database: Database): SessionStore {
  return {
    list: () => database.all<Session>(`${SELECT_SESSIONS} ORDER BY updatedAt DESC, id`),

    get: (sessionId) => database.first<Session>(`${SELECT_SESSIONS} WHERE id = ?`, sessionId),

    rename: (sessionId, title) =>
      database.write(async (transaction) => {
        await transaction.run('UPDATE sessions SET title = ? WHERE id = ?', parseTitle(title), sessionId);
        await touchSession(transaction, sessionId);
      }),

    remove: (sessionId) =>
      database.write(async (transaction) => {
        await transaction.run('DELETE FROM sessions WHERE id = ?', sessionId);
        transaction.announce({ kind: 'session', sessionId });
      }),
  };
}
