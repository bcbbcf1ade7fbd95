import {
  buildDayColumns,
  buildHourColumns,
  buildMonthColumns,
  buildYearColumns,
  findPeakColumn,
} from '../../../src/domain/summary/chartColumns';

const toDays = (...dates) => dates.map((date) => ({ date, recordCount: 2 }));
const toColumns = (...counts) => counts.map((count) => ({ labelLines: [], description: '', count }));
const listCounts = (columns) => columns.map((column) => [column.description, column.count]);

test('an hour without records between two others gets a column of 0', () => {
  const columns = buildHourColumns([
    { hour: 9, recordCount: 3 },
    { hour: 11, recordCount: 1 },
  ]);

  expect(listCounts(columns)).toEqual([
    ['9時台', 3],
    ['10時台', 0],
    ['11時台', 1],
  ]);
});

test('days of one year are labelled with their weekday', () => {
  expect(buildDayColumns(toDays('2026-05-17'))[0].labelLines).toEqual(['5/17', '(日)']);
});

test('days of several years are labelled with their year', () => {
  const columns = buildDayColumns(toDays('2025-05-17', '2026-05-17'));

  expect(columns.map((column) => column.labelLines)).toEqual([
    ['5/17', '2025'],
    ['5/17', '2026'],
  ]);
});

test('month columns keep the same month of two years apart', () => {
  expect(listCounts(buildMonthColumns(toDays('2025-05-01', '2026-05-01', '2026-05-31')))).toEqual([
    ['2025年5月', 2],
    ['2026年5月', 4],
  ]);
});

test('year columns sum the days of each year', () => {
  expect(listCounts(buildYearColumns(toDays('2026-01-01', '2026-12-31')))).toEqual([['2026年', 4]]);
});

test('the peak is the column with the largest count', () => {
  expect(findPeakColumn(toColumns(1, 5, 2)).count).toBe(5);
});

test.each([
  ['a tie', [5, 5, 2]],
  ['a single column', [5]],
])('%s has no peak', (_, counts) => {
  expect(findPeakColumn(toColumns(...counts))).toBeNull();
});
