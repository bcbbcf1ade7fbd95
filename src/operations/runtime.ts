import type { AppServices } from '../../types/services';
import type { Database } from '../database/database';
import type { ChangeEvents } from './changeEvents';

/** The state of one launch. It is the first parameter of every operation. */
export interface AppRuntime {
  services: AppServices;
  database: Database;
  changeEvents: ChangeEvents;
  /** Photos being written. They are in pending_file_deletions, but only the next launch may delete them. */
  reservedPhotoPaths: Set<string>;
}

/** Returns the current time as a UTC ISO string, for `createdAt` and `updatedAt`. */
export function getTimestamp(runtime: AppRuntime): string {
  return runtime.services.clock.getCurrentTime().toISOString();
}
