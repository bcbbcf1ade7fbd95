import {
  insertPendingDeletions,
  listPendingDeletions,
} from '../../../src/database/pendingDeletionRepository';
import { StorageFullError } from '../../../src/domain/errors';
import { createTestRuntime } from '../../support/createTestRuntime';
import { seedObservation } from '../../support/factories';

test('transact rolls back when the task rejects', async () => {
  const { database } = await createTestRuntime();

  const transaction = database.transact(async (sql) => {
    await insertPendingDeletions(sql, ['photos/a.jpg']);
    throw new Error('task failed');
  });

  await expect(transaction).rejects.toThrow('task failed');
  expect(await database.read(listPendingDeletions)).toEqual([]);
});

test('transact reports a full database as StorageFullError', async () => {
  const { database, fakes } = await createTestRuntime();
  fakes.database.setFull(true);

  await expect(database.transact((sql) => insertPendingDeletions(sql, ['photos/a.jpg']))).rejects.toThrow(
    StorageFullError,
  );
});

test('a read waits for the open transaction', async () => {
  const { database } = await createTestRuntime();

  const transaction = database.transact(async (sql) => {
    await new Promise((resolve) => setImmediate(resolve));
    await insertPendingDeletions(sql, ['photos/a.jpg']);
  });

  expect(await database.read(listPendingDeletions)).toEqual(['photos/a.jpg']);
  await transaction;
});

test('foreign keys are enforced', async () => {
  const runtime = await createTestRuntime();

  await expect(seedObservation(runtime, 'absent-survey')).rejects.toThrow('FOREIGN KEY constraint failed');
});
