import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlConnection } from '../../services/sqlConnection';
import { createDatabase } from '../../src/database/database';
import { StorageFullError } from '../../src/domain/errors';
import { createCodedError } from './support/platformTests';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let nativeDatabase;

beforeEach(() => {
  nativeDatabase = {
    execAsync: jest.fn().mockResolvedValue(undefined),
    runAsync: jest.fn().mockResolvedValue({ changes: 2, lastInsertRowId: 7 }),
    getAllAsync: jest.fn().mockResolvedValue([{ id: 'a' }]),
    closeAsync: jest.fn().mockResolvedValue(undefined),
  };
  jest.mocked(openDatabaseAsync).mockReset().mockResolvedValue(nativeDatabase);
});

test('opens the file that earlier versions wrote', async () => {
  await openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('hanakuru.db');
});

test('run binds the parameters', async () => {
  const sql = await openSqlConnection();

  await sql.run('UPDATE t SET a = ?', [null]);

  expect(nativeDatabase.runAsync).toHaveBeenCalledWith('UPDATE t SET a = ?', [null]);
});

test('getAll returns the rows of a query without parameters', async () => {
  const sql = await openSqlConnection();

  expect(await sql.getAll('SELECT id FROM t')).toEqual([{ id: 'a' }]);
});

test('close closes the native connection', async () => {
  await (await openSqlConnection()).close();

  expect(nativeDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['iOS', 'Error code 13: database or disk is full'],
  ['Android', 'Error code \r: database or disk is full'],
])("%s's full-disk message survives the failing ROLLBACK", async (_platform, message) => {
  nativeDatabase.runAsync.mockRejectedValue(createCodedError('ERR_INTERNAL_SQLITE_ERROR', message));
  nativeDatabase.execAsync.mockImplementation(async (statement) => {
    if (statement === 'ROLLBACK') {
      throw createCodedError('ERR_INTERNAL_SQLITE_ERROR', 'cannot rollback - no transaction is active');
    }
  });
  const database = createDatabase(await openSqlConnection());

  await expect(database.transact((sql) => sql.run('DELETE FROM t'))).rejects.toThrow(StorageFullError);
});
