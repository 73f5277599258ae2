import type { LooseFileStore } from '@/domain/store';

import type { Database } from './database';

const AMONG_PATHS = 'path IN (SELECT value FROM json_each(?))';

export function createLooseFileStore(database: Database): LooseFileStore {
  async function write(sql: string, ...values: string[]): Promise<void> {
    await database.write((transaction) => transaction.run(sql, ...values));
  }

  return {
    reserve: (paths) => write('INSERT INTO looseFiles SELECT value, FALSE FROM json_each(?)', JSON.stringify(paths)),
    release: (paths) => write(`UPDATE looseFiles SET unwanted = TRUE WHERE ${AMONG_PATHS}`, JSON.stringify(paths)),
    releaseAll: () => write('UPDATE looseFiles SET unwanted = TRUE WHERE NOT unwanted'),
    forget: (paths) => write(`DELETE FROM looseFiles WHERE ${AMONG_PATHS}`, JSON.stringify(paths)),

    async unwanted(limit) {
      const rows = await database.all<{ path: string }>('SELECT path FROM looseFiles WHERE unwanted LIMIT ?', limit);
      return rows.map((row) => row.path);
    },
  };
}
