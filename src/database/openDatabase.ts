import type { SqlConnection } from '../../types/services';
import { CLASSIFIER_LABELS } from '../data/classifierLabels';
import { STARTUP_STRINGS } from '../data/strings/startup';
import { AppError } from '../domain/errors';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { getFirstRow } from './queryHelpers';

/** An upper limit. With the default of 2 MiB, operations on a large survey read the same index pages repeatedly. */
const PAGE_CACHE_KIB = 32 * 1024;

async function getSchemaVersion(sql: SqlConnection): Promise<number> {
  const row = await getFirstRow<{ user_version: number }>(sql, 'PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function migrateSchema(sql: SqlConnection, currentVersion: number): Promise<void> {
  for (const migration of MIGRATIONS.slice(currentVersion)) {
    await sql.execute(migration);
  }
  for (const { key, displayName } of CLASSIFIER_LABELS) {
    await sql.run('INSERT OR IGNORE INTO classifier_labels (key, display_name) VALUES (?, ?)', [
      key,
      displayName,
    ]);
  }
  await sql.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Checks one small table, because checking every page would make the launch time grow with the record count. */
async function assertSurveysIntact(sql: SqlConnection): Promise<void> {
  const row = await getFirstRow<{ quick_check: string }>(sql, 'PRAGMA quick_check(surveys)');
  if (row?.quick_check !== 'ok') {
    throw new Error(`quick_check(surveys) is ${row?.quick_check}, expected ok`);
  }
}

/** Migrates the schema in one transaction. Rejects, without writing, when the file is corrupt or newer. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      `user_version is ${schemaVersion}, expected at most ${MIGRATIONS.length}`,
      STARTUP_STRINGS.newerDatabase,
    );
  }
  if (schemaVersion > 0) {
    await assertSurveysIntact(connection);
  }
  await connection.execute(`PRAGMA foreign_keys = ON; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const database = createDatabase(connection);
  if (schemaVersion < MIGRATIONS.length) {
    await database.transact((sql) => migrateSchema(sql, schemaVersion));
  }
  return database;
}
