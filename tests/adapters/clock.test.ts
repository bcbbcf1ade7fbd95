import { clock } from '../../services/clock';

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  jest.useFakeTimers({ now: 1_778_982_120_000 });

  expect(clock.getCurrentTime().getTime()).toBe(1_778_982_120_000);
});

test.each([
  [-540, 540],
  [300, -300],
  [0, 0],
  [-558.98, 559],
])('converts getTimezoneOffset %p to %p minutes east of UTC', (minutesWest, expectedOffset) => {
  const instant = new Date();
  jest.spyOn(instant, 'getTimezoneOffset').mockReturnValue(minutesWest);

  expect(clock.getUtcOffsetMinutes(instant)).toBe(expectedOffset);
});
