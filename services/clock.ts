import type { Clock } from '../types/services';

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  // getTimezoneOffset counts minutes west of UTC, and can be fractional for historical dates.
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  getUtcOffsetMinutes: (instant) => 0 - Math.round(instant.getTimezoneOffset()),
};
