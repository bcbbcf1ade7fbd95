import type { AppServices } from '../../types/services';
import { openDatabase } from '../database/openDatabase';
import { createChangeEvents } from './changeEvents';
import type { AppRuntime } from './runtime';

/** Opens and migrates the database. It deletes nothing, so a failure leaves every file in place. */
export async function startApp(services: AppServices): Promise<AppRuntime> {
  const connection = await services.openSqlConnection();
  try {
    const database = await openDatabase(connection);
    return { services, database, changeEvents: createChangeEvents(), reservedPhotoPaths: new Set() };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
