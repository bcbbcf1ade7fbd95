import { loadSummary } from '../../../src/database/summaryQueries';
import { createTestRuntime } from '../../support/createTestRuntime';
import { repeatSeed, seedSurveyWithRecords } from '../../support/factories';

async function loadSeededSummary(seeds) {
  const runtime = await createTestRuntime();
  const { survey } = await seedSurveyWithRecords(runtime, seeds);
  const otherSeed = { flowerName: 'サクラ', insectGroup: 'ハチ目', timeSource: 'manual-needed' };
  await seedSurveyWithRecords(runtime, [otherSeed], '校庭');
  return runtime.database.read((sql) => loadSummary(sql, survey.id));
}

test('records of another survey are not counted', async () => {
  expect(await loadSeededSummary([])).toEqual({
    totals: { recordCount: 0, flowerCount: 0, insectCount: 0 },
    groups: [],
    flowers: [],
    hours: [],
    days: [],
    unconfirmedTimeCount: 0,
  });
});

test('spellings of one flower are counted together under the most frequent one', async () => {
  const { flowers } = await loadSeededSummary([
    ...repeatSeed(2, { flowerName: 'たんぽぽ' }),
    { flowerName: 'タンポポ' },
  ]);

  expect(flowers).toEqual([{ key: 'タンポポ', name: 'たんぽぽ', recordCount: 3 }]);
});

test('named flowers are listed by descending count', async () => {
  const { flowers } = await loadSeededSummary([
    { flowerName: 'アザミ' },
    ...repeatSeed(2, { flowerName: 'ユリ' }),
    {},
  ]);

  expect(flowers.map((flower) => flower.name)).toEqual(['ユリ', 'アザミ']);
});

test('only a bundled group has a groupKey', async () => {
  const { groups } = await loadSeededSummary([{ insectGroup: 'ハチ目' }, { insectGroup: 'バッタ目' }]);

  expect(groups.map((group) => group.groupKey)).toEqual(['hymenoptera', null]);
});

test('hours are those of the recorded local time', async () => {
  const { hours } = await loadSeededSummary([
    { observedAt: '2026-06-02T16:25:00-05:00' },
    { observedAt: '2026-06-02T16:59:59+09:00' },
    { observedAt: '2026-06-03T08:00:00+09:00' },
  ]);

  expect(hours).toEqual([
    { hour: 8, recordCount: 1 },
    { hour: 16, recordCount: 2 },
  ]);
});

test('days are those of the recorded local time', async () => {
  const { days } = await loadSeededSummary([
    { observedAt: '2026-08-01T08:30:00+09:00' },
    { observedAt: '2026-07-31T23:30:00-05:00' },
  ]);

  expect(days).toEqual([
    { date: '2026-07-31', recordCount: 1 },
    { date: '2026-08-01', recordCount: 1 },
  ]);
});

test('records whose time needs confirmation are counted', async () => {
  const summary = await loadSeededSummary([{ timeSource: 'manual-needed' }, { timeSource: 'manual' }]);

  expect(summary.unconfirmedTimeCount).toBe(1);
});
