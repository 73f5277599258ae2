import type { Store } from '@/domain/store';

import { Database, type SqlConnection } from './database';
import { createLooseFileStore } from './looseFileStore';
import { migrate } from './migrations';
import { createOcrStore } from './ocrStore';
import { createPageStore } from './pageStore';
import { search } from './search';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';

// Deleted text is overwritten. The journal stays in its default mode, because a write-ahead log would keep copies.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

async function bytesUsed(database: Database): Promise<number> {
  const sql = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
  const [{ bytes }] = await database.all<{ bytes: number }>(sql);
  return bytes;
}

/** Brings the database up to date. If that fails, the file is left as it was. */
export async function openStore(connection: SqlConnection): Promise<Store> {
  const database = new Database(connection);
  try {
    await connection.execAsync(PRAGMAS);
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return {
    sessions: createSessionStore(database),
    pages: createPageStore(database),
    ocr: createOcrStore(database),
    looseFiles: createLooseFileStore(database),
    settings: createSettingsStore(database),
    search: (query, limit) => search(database, query, limit),
    bytesUsed: () => bytesUsed(database),
    subscribe: (listener) => database.subscribe(listener),
  };
}
