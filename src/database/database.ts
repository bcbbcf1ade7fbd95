import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../../types/services';
import { StorageFullError } from '../domain/errors';

export type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

/** Runs tasks one at a time on one connection. A task that calls `read` or `transact` deadlocks. */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits when `task` resolves. Otherwise rolls back and rethrows; a full disk gives StorageFullError. */
  transact<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

/** expo-sqlite gives every failure the same code, so the message is the only distinction. */
function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

async function runTransaction<Result>(sql: SqlConnection, task: DatabaseTask<Result>): Promise<Result> {
  try {
    await sql.execute('BEGIN IMMEDIATE');
    const result = await task(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors. ROLLBACK then fails, and must not replace `error`.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw isDiskFullError(error)
      ? new StorageFullError('SQLite reported a full disk', { cause: error })
      : error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(connection)),
    transact: (task) => mutex.runExclusive(() => runTransaction(connection, task)),
  };
}
