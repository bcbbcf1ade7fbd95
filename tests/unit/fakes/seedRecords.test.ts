import { insertObservation } from '../../../src/database/observationRepository';
import { createTestRuntime } from '../../support/createTestRuntime';
import { seedObservation, seedSurvey } from '../../support/factories';

test('a seeded row equals the row that the app inserts', async () => {
  const runtime = await createTestRuntime();
  const survey = await seedSurvey(runtime);
  const observation = await seedObservation(runtime, survey.id, { flowerName: 'たんぽぽ', memo: 'Two Bees' });

  await runtime.database.transact((sql) => insertObservation(sql, { ...observation, id: 'inserted' }));

  const [seededRow, insertedRow] = runtime.fakes.database.query<object>(
    'SELECT * FROM observations ORDER BY rowid',
  );
  expect({ ...seededRow, id: 'inserted' }).toEqual(insertedRow);
});
