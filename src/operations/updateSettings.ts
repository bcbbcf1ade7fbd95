import type { Settings } from '../../types/models';
import { writeSettings } from '../database/settingsRepository';
import type { AppRuntime } from './runtime';

export async function updateSettings(runtime: AppRuntime, changes: Partial<Settings>): Promise<void> {
  await runtime.database.transact((sql) => writeSettings(sql, changes));
  runtime.changeEvents.emit({ surveyIds: [], observationIds: [] });
}
