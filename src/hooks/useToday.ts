import { getLocalDate, toZonedTime } from '../domain/dateTime';
import { useAppServices } from './useAppRuntime';

/** Returns the device's local date as `YYYY-MM-DD`. */
export function useToday(): string {
  const { clock } = useAppServices();
  return getLocalDate(toZonedTime(clock.getCurrentTime(), clock));
}
