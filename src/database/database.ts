import { Mutex } from 'async-mutex';

import type { SqlConnection } from '../../types/services';
import { STARTUP_STRINGS } from '../data/strings/startup';
import { AppError, StorageFullError } from '../domain/errors';

export type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

/** Runs tasks one at a time on one connection. A task that calls `read` or `transact` deadlocks. */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits when `task` resolves. Otherwise rolls back and rethrows; a full disk gives StorageFullError. */
  transact<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

// expo-sqlite gives every failure the same code, so the message is the only distinction.

function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

function isCorruptionError(error: unknown): boolean {
  return String(error).includes('database disk image is malformed');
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
  let corruptionError: AppError | null = null;

  async function detectCorruption<Result>(result: Promise<Result>): Promise<Result> {
    try {
      return await result;
    } catch (error) {
      if (isCorruptionError(error)) {
        corruptionError = new AppError(
          'SQLite reported a corrupt database',
          STARTUP_STRINGS.corruptDatabase,
          { cause: error },
        );
        throw corruptionError;
      }
      throw error;
    }
  }

  return {
    read: (task) => mutex.runExclusive(() => detectCorruption(task(connection))),
    // A write can spread corruption, so none follows its detection. Reads continue, so that the user can export.
    transact: (task) =>
      mutex.runExclusive(() =>
        corruptionError
          ? Promise.reject(corruptionError)
          : detectCorruption(runTransaction(connection, task)),
      ),
  };
}
