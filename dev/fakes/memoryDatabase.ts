import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '../../types/services';

const DEFAULT_MAX_PAGE_COUNT = 4_294_967_294;

/** A real SQLite database whose content outlives its connections. */
export interface MemoryDatabase {
  /** Like a new process, it rolls back an open transaction and starts with foreign keys off. */
  openConnection(): Promise<SqlConnection>;
  /** For assertions and setup. It bypasses the app's queue, so it also sees uncommitted rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** While true, every `run` fails with SQLite's own "database or disk is full", as when no journal fits. */
  setFull(value: boolean): void;
  /** Makes `openConnection` reject. */
  openError: Error | null;
}

/** `filePath` opens a database file instead, which the connection then modifies. */
export function createMemoryDatabase(filePath?: string): MemoryDatabase {
  const sqlite = new Database(filePath);

  let isFull = false;

  function run(sql: string, parameters?: SqlValue[]): void {
    if (isFull) {
      // max_page_count alone lets small rows into existing pages, so this statement requests new ones.
      sqlite.exec(
        'CREATE TABLE overflow AS SELECT zeroblob((page_count + 1) * page_size) FROM pragma_page_count, pragma_page_size',
      );
    }
    sqlite.run(sql, parameters);
  }

  const database: MemoryDatabase = {
    openError: null,
    query: <Row>(sql: string, parameters?: SqlValue[]) => sqlite.all(sql, parameters) as Row[],
    setFull(value) {
      isFull = value;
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
        run: async (sql, parameters) => run(sql, parameters),
        getAll: async (sql, parameters) => database.query(sql, parameters),
        close: async () => undefined,
      };
    },
  };
  return database;
}
