import { listObservationIds, loadRecordList } from '../../../src/database/recordListQueries';
import { createTestRuntime } from '../../support/createTestRuntime';
import { repeatSeed, seedSurveyWithRecords } from '../../support/factories';

async function setUpSurvey(seeds) {
  const runtime = await createTestRuntime();
  const { survey, observations } = await seedSurveyWithRecords(runtime, seeds);
  const surveyId = survey.id;
  return {
    ids: observations.map((observation) => observation.id),
    loadList: (request = {}, cache = new Map()) =>
      runtime.database.read((sql) =>
        loadRecordList(sql, { surveyId, filter: {}, sortOrder: 'time', limit: 10, ...request }, cache),
      ),
    listIds: (filter) => runtime.database.read((sql) => listObservationIds(sql, surveyId, filter)),
  };
}

test('records are ordered by instant, not by local time', async () => {
  const { ids, loadList } = await setUpSurvey([
    { observedAt: '2026-05-17T09:00:00-05:00' },
    { observedAt: '2026-05-17T20:00:00+09:00' },
  ]);

  const { items } = await loadList();

  expect(items.filter((item) => item.type === 'record').map((item) => item.id)).toEqual(ids);
});

test('a section counts its records beyond the limit', async () => {
  const { loadList } = await setUpSurvey(repeatSeed(25));

  expect((await loadList()).items[0]).toMatchObject({ name: '2026-05-17', recordCount: 25 });
});

test('a flower section takes the most frequent spelling', async () => {
  const { loadList } = await setUpSurvey([
    { flowerName: 'タンポポ' },
    ...repeatSeed(2, { flowerName: 'たんぽぽ' }),
  ]);

  expect((await loadList({ sortOrder: 'flower' })).items[0]).toMatchObject({
    name: 'たんぽぽ',
    recordCount: 3,
  });
});

test('a reload reads only the record that left the cache', async () => {
  const { ids, loadList } = await setUpSurvey(repeatSeed(10));
  const cache = new Map();
  await loadList({}, cache);
  cache.delete(ids[3]);
  const setEntry = jest.spyOn(cache, 'set');

  await loadList({}, cache);

  expect(setEntry.mock.calls.map(([id]) => id)).toEqual([ids[3]]);
});

test('search treats SQL wildcards and quotes as text', async () => {
  const { ids, listIds } = await setUpSurvey([{ memo: "100%'_" }, { memo: '1000' }]);

  expect(await listIds({ searchText: "0%'_" })).toEqual([ids[0]]);
});

test('search requires every term', async () => {
  const { ids, listIds } = await setUpSurvey([
    { flowerName: 'タンポポ', insectName: 'アブ' },
    { flowerName: 'タンポポ' },
  ]);

  expect(await listIds({ searchText: 'あぶ　たんぽぽ' })).toEqual([ids[0]]);
});
