import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const LOCAL_TIME_LENGTH = 19;

/** Returns the Date whose wall-clock fields, in the device's zone, are the local time of `zonedTime`. */
export function toPickerDate(zonedTime: string): Date {
  return parseISO(zonedTime.slice(0, LOCAL_TIME_LENGTH));
}

/** Replaces the local time of `zonedTime` with the wall-clock fields of `pickerDate`, and keeps its offset. */
export function applyPickerDate(zonedTime: string, pickerDate: Date): string {
  return lightFormat(pickerDate, "yyyy-MM-dd'T'HH:mm:ss") + zonedTime.slice(LOCAL_TIME_LENGTH);
}
