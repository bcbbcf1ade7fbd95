import { toColumnValues } from '../../src/database/observationColumns';
import { replaceSuggestions } from '../../src/database/suggestionRepository';
import type { Observation, Suggestion } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { completeObservation, type ObservationSeed } from './completeObservation';

/** SQLite allows 32,766 parameters in a statement. */
const ROWS_PER_STATEMENT = 500;

export interface SurveySeed {
  name: string;
  /** The first record's time becomes the survey's last activity. */
  records: ObservationSeed[];
  arePhotosMissing?: boolean;
}

export interface SeedRecord {
  observation: Observation;
  suggestions?: Suggestion[];
}

export function buildSeedRecords(
  surveyId: string,
  seeds: readonly ObservationSeed[],
  generateId: () => string,
): SeedRecord[] {
  return seeds.map(({ suggestions, ...fields }) => ({
    observation: completeObservation({ id: generateId(), surveyId, ...fields }),
    suggestions,
  }));
}

/** Stores the same values as `insertObservation`, with few statements, so that large seeds are quick. */
export async function insertSeedRecords(sql: SqlConnection, records: readonly SeedRecord[]): Promise<void> {
  for (let offset = 0; offset < records.length; offset += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(offset, offset + ROWS_PER_STATEMENT)
      .map((record) => toColumnValues(record.observation));
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join(', ')})`;
    await sql.run(
      `INSERT INTO observations (${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
      rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
  for (const { observation, suggestions } of records) {
    if (suggestions) {
      await replaceSuggestions(sql, observation.id, suggestions);
    }
  }
}
