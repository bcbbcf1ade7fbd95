import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../types/services';

const DATABASE_NAME = 'hanakuru.db';

/** The library's transaction helpers are not exposed: they hide a full disk, and one skips foreign keys. */
export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
