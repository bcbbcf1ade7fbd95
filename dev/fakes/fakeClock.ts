import type { Clock } from '../../types/services';

export const INITIAL_TIME = '2026-05-17T10:42:00+09:00';

const JAPAN_OFFSET_MINUTES = 540;

/** Starts at INITIAL_TIME in Japan, and changes only through `setTime` and `advance`. */
export interface FakeClock extends Clock {
  setTime(isoTime: string): void;
  advance(durationMs: number): void;
  utcOffsetMinutes: number;
}

export function createFakeClock(): FakeClock {
  let currentMs = Date.parse(INITIAL_TIME);
  const clock: FakeClock = {
    utcOffsetMinutes: JAPAN_OFFSET_MINUTES,
    getCurrentTime: () => new Date(currentMs),
    getUtcOffsetMinutes: () => clock.utcOffsetMinutes,
    setTime(isoTime) {
      currentMs = Date.parse(isoTime);
    },
    advance(durationMs) {
      currentMs += durationMs;
    },
  };
  return clock;
}
