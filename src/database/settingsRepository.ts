import type { Settings } from '../../types/models';
import type { SqlConnection } from '../../types/services';

export const DEFAULT_SETTINGS: Settings = { isHapticsEnabled: true, observerName: '', lastArchiveAt: null };

export async function getSettings(sql: SqlConnection): Promise<Settings> {
  const rows = await sql.getAll<{ key: string; valueJson: string }>(
    'SELECT key, value_json AS valueJson FROM settings',
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.valueJson)])),
  };
}

export async function writeSettings(sql: SqlConnection, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await sql.run('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
