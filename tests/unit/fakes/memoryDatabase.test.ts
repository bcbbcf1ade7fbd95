import { createMemoryDatabase } from '../../../dev/fakes/memoryDatabase';

test('a new connection has foreign keys off', async () => {
  const connection = await createMemoryDatabase().openConnection();

  expect(await connection.getAll('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
});

test('a new connection sees only committed rows', async () => {
  const database = createMemoryDatabase();
  const killedConnection = await database.openConnection();
  await killedConnection.execute(
    'CREATE TABLE t (n); INSERT INTO t VALUES (1); BEGIN; INSERT INTO t VALUES (2)',
  );

  const connection = await database.openConnection();

  expect(await connection.getAll('SELECT n FROM t')).toEqual([{ n: 1 }]);
});

test('a full database rejects even a row that fits in an existing page', async () => {
  const database = createMemoryDatabase();
  const connection = await database.openConnection();
  await connection.execute('CREATE TABLE t (n)');

  database.setFull(true);

  await expect(connection.run('INSERT INTO t VALUES (1)')).rejects.toThrow('database or disk is full');
});
