import type { Suggestion } from '../../types/models';
import type { SqlConnection } from '../../types/services';

export function listSuggestions(sql: SqlConnection, observationId: string): Promise<Suggestion[]> {
  return sql.getAll<Suggestion>(
    'SELECT rank, label, confidence, model_version AS modelVersion FROM suggestions WHERE observation_id = ? ORDER BY rank',
    [observationId],
  );
}

export async function replaceSuggestions(
  sql: SqlConnection,
  observationId: string,
  suggestions: readonly Suggestion[],
): Promise<void> {
  await sql.run('DELETE FROM suggestions WHERE observation_id = ?', [observationId]);
  for (const { rank, label, confidence, modelVersion } of suggestions) {
    await sql.run(
      'INSERT INTO suggestions (observation_id, rank, label, confidence, model_version) VALUES (?, ?, ?, ?, ?)',
      [observationId, rank, label, confidence, modelVersion],
    );
  }
}
