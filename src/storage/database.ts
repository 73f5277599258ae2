import type { Change } from '@/domain/store';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that we use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Transaction {
  /** Returns how many rows changed. */
  run(sql: string, ...values: SqlValue[]): Promise<number>;
  first<Row>(sql: string, ...values: SqlValue[]): Promise<Row | null>;
  /** Tells listeners, once the transaction has committed. */
  announce(change: Change): void;
}

/** One connection, used by one caller at a time, so that transactions never interleave and reads never see half of one. */
export class Database {
  private lastInLine: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(change: Change) => void>();

  constructor(private readonly connection: SqlConnection) {}

  all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]> {
    return this.inTurn(() => this.connection.getAllAsync<Row>(sql, values));
  }

  async first<Row>(sql: string, ...values: SqlValue[]): Promise<Row | null> {
    return (await this.all<Row>(sql, ...values))[0] ?? null;
  }

  async write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changes: Change[] = [];
    const result = await this.inTurn(() => this.transact(work, changes));
    for (const change of changes) this.listeners.forEach((listener) => listener(change));
    return result;
  }

  subscribe(listener: (change: Change) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastInLine.then(work);
    this.lastInLine = Promise.allSettled([result]);
    return result;
  }

  private async transact<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    changes: Change[],
  ): Promise<Result> {
    const { connection } = this;
    try {
      await connection.execAsync('BEGIN IMMEDIATE');
      const result = await work({
        run: async (sql, ...values) => (await connection.runAsync(sql, values)).changes,
        first: async <Row>(sql: string, ...values: SqlValue[]) =>
          (await connection.getAllAsync<Row>(sql, values))[0] ?? null,
        announce: (change) => changes.push(change),
      });
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back and refuses to again. The first error is the one that matters.
      await Promise.allSettled([connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }
}
