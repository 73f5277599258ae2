import Sqlite from 'libsql';

import type { SqlConnection } from '@/storage/database';

/** Native SQLite behind expo-sqlite's calls. */
export function openNodeConnection(path: string): SqlConnection {
  const database = new Sqlite(path);
  // libsql frees a statement only when it is garbage collected, so each is prepared once.
  const statements = new Map<string, Sqlite.Statement>();
  function prepared(sql: string): Sqlite.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, values) => prepared(sql).run(values),
    getAllAsync: async <Row>(sql: string, values: unknown[]) => prepared(sql).all(values) as Row[],
    async closeAsync() {
      if (database.inTransaction) database.exec('ROLLBACK');
      database.close();
    },
  };
}
