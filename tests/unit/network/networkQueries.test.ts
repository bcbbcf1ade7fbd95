import { findDefaultInsectField, findLatestRecord, loadNetwork } from '../../../src/database/networkQueries';
import { createTestRuntime } from '../../support/createTestRuntime';
import { repeatSeed, seedObservations, seedSurvey } from '../../support/factories';

const BEE = { flowerName: 'タンポポ', insectName: 'ミツバチ', insectGroup: 'ハチ目' };
const FLY = { flowerName: 'タンポポ', insectName: 'ハナアブ', insectGroup: 'ハエ目' };

async function setUpSurvey(seeds) {
  const runtime = await createTestRuntime();
  const { id: surveyId } = await seedSurvey(runtime);
  const observations = await seedObservations(runtime, surveyId, seeds);
  const query = (task, ...parameters) => runtime.database.read((sql) => task(sql, surveyId, ...parameters));
  return { runtime, observations, query };
}

async function loadSeededNetwork(seeds, insectField = 'insectName', filter = {}) {
  const { query } = await setUpSurvey(seeds);
  return query(loadNetwork, insectField, filter);
}

test('loadNetwork counts the records of each node and pair, most recorded first', async () => {
  expect(await loadSeededNetwork([FLY, ...repeatSeed(3, BEE)])).toEqual({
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
  const network = await loadSeededNetwork([BEE, { ...BEE, insectName: '' }, { ...BEE, flowerName: '' }]);

  expect(network).toMatchObject({
    plants: [{ recordCount: 1 }],
    insects: [{ recordCount: 1 }],
    excludedRecordCount: 2,
  });
});

test('spellings of one name form one node with the most frequent spelling', async () => {
  const network = await loadSeededNetwork([BEE, ...repeatSeed(2, { ...BEE, flowerName: 'たんぽぽ' })]);

  expect(network.plants).toMatchObject([{ name: 'たんぽぽ', recordCount: 3 }]);
});

test('an insect with several groups has one edge and its most frequent bundled group', async () => {
  const network = await loadSeededNetwork([
    ...repeatSeed(2, FLY),
    { ...FLY, insectGroup: 'ハチ目' },
    ...repeatSeed(3, { ...FLY, insectGroup: null }),
  ]);

  expect(network).toMatchObject({ insects: [{ groupKey: 'diptera' }], edges: [{ weight: 6 }] });
});

test("the network of groups includes unnamed insects and the user's own groups", async () => {
  const network = await loadSeededNetwork(
    [BEE, { ...BEE, insectName: '' }, { ...BEE, insectGroup: 'バッタ目' }],
    'insectGroup',
  );

  expect(network.insects).toMatchObject([
    { name: 'ハチ目', recordCount: 2, groupKey: 'hymenoptera' },
    { name: 'バッタ目', recordCount: 1, groupKey: null },
  ]);
});

test('the order of equal counts does not depend on the order of the records', async () => {
  expect(await loadSeededNetwork([BEE, FLY])).toEqual(await loadSeededNetwork([FLY, BEE]));
});

test('a filter applies to the edges and to the excluded count', async () => {
  const seeds = [{ ...BEE, weather: 'sunny' }, FLY, { weather: 'sunny' }, {}];

  const network = await loadSeededNetwork(seeds, 'insectName', { weathers: ['sunny'] });

  expect(network).toMatchObject({ insects: [{ name: 'ミツバチ' }], excludedRecordCount: 1 });
});

test('only a null surveyId includes other surveys', async () => {
  const { runtime, query } = await setUpSurvey([BEE]);
  await seedObservations(runtime, (await seedSurvey(runtime, '川原')).id, [FLY]);

  expect((await query(loadNetwork, 'insectName')).edges).toHaveLength(1);
  expect((await runtime.database.read((sql) => loadNetwork(sql, null, 'insectName'))).edges).toHaveLength(2);
});

test.each([
  ['both modes have edges', [BEE], 'insectName'],
  ['only groups have edges', [{ ...BEE, insectName: '' }, { insectName: 'ミツバチ' }], 'insectGroup'],
  ['neither mode has edges', [{ insectGroup: 'ハチ目' }], 'insectName'],
])('findDefaultInsectField when %s', async (_description, seeds, expectedField) => {
  const { query } = await setUpSurvey(seeds);

  expect(await query(findDefaultInsectField)).toBe(expectedField);
});

test('findLatestRecord returns the newest matching record', async () => {
  const { observations, query } = await setUpSurvey([
    { ...BEE, observedAt: '2026-05-02T10:00:00+09:00' },
    { ...BEE, observedAt: '2026-05-01T10:00:00+09:00' },
    { ...FLY, observedAt: '2026-05-03T10:00:00+09:00' },
  ]);

  const record = await query(findLatestRecord, { nameKeys: { insectName: 'ミツバチ' } });

  expect(record.photoPath).toBe(observations[0].photoPath);
});
