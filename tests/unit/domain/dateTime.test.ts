import {
  appendDeviceOffset,
  formatUtcOffset,
  formatWeekday,
  toZonedTime,
} from '../../../src/domain/dateTime';

const DAYLIGHT_SAVING_START_MS = Date.parse('2026-03-08T07:00:00Z');
const newYorkClock = {
  getUtcOffsetMinutes: (instant) => (instant.getTime() < DAYLIGHT_SAVING_START_MS ? -300 : -240),
};

test('formatUtcOffset formats a negative offset with minutes', () => {
  expect(formatUtcOffset(-210)).toBe('-03:30');
});

test('toZonedTime gives the local date when it differs from the UTC date', () => {
  expect(toZonedTime(new Date('2026-01-02T03:04:05Z'), newYorkClock)).toBe('2026-01-01T22:04:05-05:00');
});

test('appendDeviceOffset uses the offset after a daylight-saving change', () => {
  expect(appendDeviceOffset('2026-03-08T03:30:00', newYorkClock)).toBe('2026-03-08T03:30:00-04:00');
});

test('formatWeekday uses the recorded local date', () => {
  expect(formatWeekday('2026-05-17T00:10:00+09:00')).toBe('日');
});
