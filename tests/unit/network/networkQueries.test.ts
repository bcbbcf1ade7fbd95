import { findDefaultInsectField, findLatestRecord, loadNetwork } from '../../../src/database/networkQueries';
import { createTestRuntime } from '../../support/createTestRuntime';
import { BEE_VISIT, FLY_VISIT, repeatSeed, seedSurveyWithRecords } from '../../support/factories';

async function setUpSurvey(seeds) {
  const runtime = await createTestRuntime();
  const { survey, observations } = await seedSurveyWithRecords(runtime, seeds);
  const runQuery = (task, ...parameters) =>
    runtime.database.read((sql) => task(sql, survey.id, ...parameters));
  return { runtime, observations, runQuery };
}

async function loadSeededNetwork(seeds, insectField = 'insectName', filter = {}) {
  const { runQuery } = await setUpSurvey(seeds);
  return runQuery(loadNetwork, insectField, filter);
}

test('loadNetwork counts the records of each node and pair, most recorded first', async () => {
  expect(await loadSeededNetwork([FLY_VISIT, ...repeatSeed(3, BEE_VISIT)])).toEqual({
    plants: [{ key: 'タンポポ', name: 'タンポポ', recordCount: 4, groupKey: null }],
    insects: [
      { key: 'ミツバチ', name: 'ミツバチ', recordCount: 3, groupKey: 'hymenoptera' },
      { key: 'ハナアブ', name: 'ハナアブ', recordCount: 1, groupKey: 'diptera' },
    ],
    edges: [
      { plantIndex: 0, insectIndex: 0, weight: 3 },
      { plantIndex: 0, insectIndex: 1, weight: 1 },
    ],
    excludedRecordCount: 0,
  });
});

test('a record without both names counts as excluded and towards no node', async () => {
  const network = await loadSeededNetwork([
    BEE_VISIT,
    { ...BEE_VISIT, insectName: '' },
    { ...BEE_VISIT, flowerName: '' },
  ]);

  expect(network).toMatchObject({
    plants: [{ recordCount: 1 }],
    insects: [{ recordCount: 1 }],
    excludedRecordCount: 2,
  });
});

test('spellings of one name form one node with the most frequent spelling', async () => {
  const network = await loadSeededNetwork([
    BEE_VISIT,
    ...repeatSeed(2, { ...BEE_VISIT, flowerName: 'たんぽぽ' }),
  ]);

  expect(network.plants).toMatchObject([{ name: 'たんぽぽ', recordCount: 3 }]);
});

test('an insect with several groups has one edge and its most frequent bundled group', async () => {
  const network = await loadSeededNetwork([
    ...repeatSeed(2, FLY_VISIT),
    { ...FLY_VISIT, insectGroup: 'ハチ目' },
    ...repeatSeed(3, { ...FLY_VISIT, insectGroup: null }),
  ]);

  expect(network).toMatchObject({ insects: [{ groupKey: 'diptera' }], edges: [{ weight: 6 }] });
});

test("the network of groups includes unnamed insects and the user's own groups", async () => {
  const network = await loadSeededNetwork(
    [BEE_VISIT, { ...BEE_VISIT, insectName: '' }, { ...BEE_VISIT, insectGroup: 'バッタ目' }],
    'insectGroup',
  );

  expect(network.insects).toMatchObject([
    { name: 'ハチ目', recordCount: 2, groupKey: 'hymenoptera' },
    { name: 'バッタ目', recordCount: 1, groupKey: null },
  ]);
});

test('the order of equal counts does not depend on the order of the records', async () => {
  expect(await loadSeededNetwork([BEE_VISIT, FLY_VISIT])).toEqual(
    await loadSeededNetwork([FLY_VISIT, BEE_VISIT]),
  );
});

test('a filter applies to the edges and to the excluded count', async () => {
  const seeds = [{ ...BEE_VISIT, weather: 'sunny' }, FLY_VISIT, { weather: 'sunny' }, {}];

  const network = await loadSeededNetwork(seeds, 'insectName', { weathers: ['sunny'] });

  expect(network).toMatchObject({ insects: [{ name: 'ミツバチ' }], excludedRecordCount: 1 });
});

test('only a null surveyId includes other surveys', async () => {
  const { runtime, runQuery } = await setUpSurvey([BEE_VISIT]);
  await seedSurveyWithRecords(runtime, [FLY_VISIT], '川原');

  expect((await runQuery(loadNetwork, 'insectName')).edges).toHaveLength(1);
  expect((await runtime.database.read((sql) => loadNetwork(sql, null, 'insectName'))).edges).toHaveLength(2);
});

test.each([
  ['both modes have edges', [BEE_VISIT], 'insectName'],
  ['only groups have edges', [{ ...BEE_VISIT, insectName: '' }, { insectName: 'ミツバチ' }], 'insectGroup'],
  ['neither mode has edges', [{ insectGroup: 'ハチ目' }], 'insectName'],
])('findDefaultInsectField when %s', async (_description, seeds, expectedField) => {
  const { runQuery } = await setUpSurvey(seeds);

  expect(await runQuery(findDefaultInsectField)).toBe(expectedField);
});

test('findLatestRecord returns the newest matching record', async () => {
  const { observations, runQuery } = await setUpSurvey([
    { ...BEE_VISIT, observedAt: '2026-05-02T10:00:00+09:00' },
    { ...BEE_VISIT, observedAt: '2026-05-01T10:00:00+09:00' },
    { ...FLY_VISIT, observedAt: '2026-05-03T10:00:00+09:00' },
  ]);

  const record = await runQuery(findLatestRecord, { nameKeys: { insectName: 'ミツバチ' } });

  expect(record.photoPath).toBe(observations[0].photoPath);
});
