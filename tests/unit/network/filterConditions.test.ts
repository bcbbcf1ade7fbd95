import { formatMonthDay } from '../../../src/domain/dateTime';
import {
  isFilterActive,
  listFilterConditions,
  setDateBound,
} from '../../../src/domain/network/filterConditions';

test.each([
  [{ startDate: '2026-05-01' }, '5月1日〜'],
  [{ endDate: '2026-05-09' }, '〜5月9日'],
  [{ startDate: '2026-05-01', endDate: '2026-05-09' }, '5月1日〜5月9日'],
  [{ startDate: '2026-05-01', endDate: '2026-05-01' }, '5月1日'],
  [{ behaviours: ['nectar', 'pollen'] }, 'していたこと：みつ・花粉'],
  [{ weathers: ['rain'] }, '天気：雨'],
])('the filter %j reads %s', (filter, text) => {
  expect(listFilterConditions(filter, formatMonthDay)).toMatchObject([{ text }]);
});

test('a filter of empty lists is not active', () => {
  expect(isFilterActive({ behaviours: [], weathers: [] })).toBe(false);
});

test('a start date after the end date moves the end date', () => {
  expect(setDateBound({ endDate: '2026-05-01' }, 'startDate', '2026-05-09')).toEqual({
    startDate: '2026-05-09',
    endDate: '2026-05-09',
  });
});
