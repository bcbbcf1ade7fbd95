import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '../../types/services';

const DEFAULT_MAX_PAGE_COUNT = 4_294_967_294;

/** A real SQLite database whose content outlives its connections. */
export interface MemoryDatabase {
  /** Like a new process, it rolls back an open transaction and starts with foreign keys off. */
  openConnection(): Promise<SqlConnection>;
  /** For assertions and setup. It bypasses the app's queue, so it also sees uncommitted rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** While true, a write that needs a new page fails with "database or disk is full". Small rows can still fit. */
  setFull(isFull: boolean): void;
  /** Makes `openConnection` reject. */
  openError: Error | null;
}

/** `filePath` opens a database file instead, which the connection then modifies. */
export function createMemoryDatabase(filePath?: string): MemoryDatabase {
  const sqlite = new Database(filePath);

  const database: MemoryDatabase = {
    openError: null,
    query: <Row>(sql: string, parameters?: SqlValue[]) => sqlite.all(sql, parameters) as Row[],
    setFull(isFull) {
      // SQLite raises a limit that is below the current page count to that count.
      sqlite.exec(`PRAGMA max_page_count = ${isFull ? 1 : DEFAULT_MAX_PAGE_COUNT}`);
    },
    async openConnection() {
      if (database.openError) {
        throw database.openError;
      }
      if (sqlite.inTransaction) {
        sqlite.exec('ROLLBACK');
      }
      // expo-sqlite's default. node-sqlite3-wasm's is ON, which would hide a missing pragma.
      sqlite.exec('PRAGMA foreign_keys = OFF');
      return {
        execute: async (sql) => sqlite.exec(sql),
        run: async (sql, parameters) => ({ changedRowCount: sqlite.run(sql, parameters).changes }),
        getAll: async (sql, parameters) => database.query(sql, parameters),
        close: async () => undefined,
      };
    },
  };
  return database;
}
