import type { Clock } from '../../types/services';
import { WEEKDAY_LABELS } from '../data/strings/common';

// A zoned time is a string such as `2026-05-17T10:42:00+09:00`. It is displayed as recorded, whatever the
// device's zone. A local time is its first 19 characters, and a local date its first 10.

const MS_PER_MINUTE = 60_000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats minutes east of UTC as `+09:00`. */
export function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  return `${offsetMinutes < 0 ? '-' : '+'}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/** Returns `instant` as a zoned time in the device's zone. */
export function toZonedTime(instant: Date, clock: Clock): string {
  const offsetMinutes = clock.getUtcOffsetMinutes(instant);
  const localTime = new Date(instant.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  return localTime + formatUtcOffset(offsetMinutes);
}

/** Appends to `localTime` the offset that the device's zone has at that local time. */
export function appendDeviceOffset(localTime: string, clock: Clock): string {
  const localMs = Date.parse(`${localTime}Z`);
  const estimatedOffset = clock.getUtcOffsetMinutes(new Date(localMs));
  const instant = new Date(localMs - estimatedOffset * MS_PER_MINUTE);
  return localTime + formatUtcOffset(clock.getUtcOffsetMinutes(instant));
}

export function getLocalDate(zonedTime: string): string {
  return zonedTime.slice(0, 10);
}

function getMonth(localDate: string): number {
  return Number(localDate.slice(5, 7));
}

function getDay(localDate: string): number {
  return Number(localDate.slice(8, 10));
}

// The date formatters accept a zoned time or a local date.

/** `5月17日` */
export function formatMonthDay(date: string): string {
  return `${getMonth(date)}月${getDay(date)}日`;
}

/** `5/17` */
export function formatShortDate(date: string): string {
  return `${getMonth(date)}/${getDay(date)}`;
}

/** `2026年5月17日` */
export function formatFullDate(date: string): string {
  return `${date.slice(0, 4)}年${formatMonthDay(date)}`;
}

/** `5月17日` when `date` is in the year of `today`, otherwise `2026年5月17日`. */
export function formatRecentDate(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatFullDate(date);
}

/** `日` */
export function formatWeekday(date: string): string {
  return WEEKDAY_LABELS[new Date(`${getLocalDate(date)}T00:00:00Z`).getUTCDay()] ?? '';
}

/** `10:42` */
export function formatTime(zonedTime: string): string {
  return zonedTime.slice(11, 16);
}

/** `2026年5月17日 10:42` */
export function formatFullDateTime(zonedTime: string): string {
  return `${formatFullDate(zonedTime)} ${formatTime(zonedTime)}`;
}
