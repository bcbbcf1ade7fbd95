import type { NameField } from '../../../types/models';
import type { Network } from '../../../types/network';
import type { SqlConnection } from '../../../types/services';
import type { Database } from '../../database/database';
import { listSurveyNames } from '../../database/nameQueries';
import type { CsvRecord } from '../../domain/csv/csvRecord';
import { buildCsvRow, encodeCsvHeader, encodeCsvRows, type CsvColumns } from '../../domain/csv/encodeCsv';
import type { WriteChunk } from '../../domain/zip/zipWriter';
import type { Progress } from '../progress';
import type { RecordPages } from './recordPages';

/** Maps each stored spelling of `field` to the most frequent spelling of the same name. */
async function mapSpellings(
  sql: SqlConnection,
  surveyId: string | null,
  field: NameField,
): Promise<Map<string, string>> {
  const surveyNames = await listSurveyNames(sql, surveyId, field);
  return new Map(
    surveyNames.flatMap(({ name, variants }) => variants.map((variant) => [variant.name, name])),
  );
}

function getPreferredSpelling(spellings: Map<string, string>, name: string): string {
  return spellings.get(name) ?? name;
}

/** Writes one row per record. Names get their preferred spelling, so that counts by name equal the network's. */
export async function writeRecordCsv(
  database: Database,
  pages: RecordPages,
  columns: CsvColumns<CsvRecord>,
  write: WriteChunk,
  progress: Progress,
): Promise<void> {
  const surveyNames = new Map(pages.surveys.map((survey) => [survey.id, survey.name]));
  const spellings = await database.read(async (sql) => ({
    flowerName: await mapSpellings(sql, pages.surveyId, 'flowerName'),
    insectGroup: await mapSpellings(sql, pages.surveyId, 'insectGroup'),
    insectName: await mapSpellings(sql, pages.surveyId, 'insectName'),
  }));

  await write(encodeCsvHeader(Object.keys(columns)));
  await pages.forEachPage(progress, (records) => {
    const rows = records.map((record) =>
      buildCsvRow(columns, {
        ...record,
        surveyName: surveyNames.get(record.surveyId) ?? '',
        flowerName: getPreferredSpelling(spellings.flowerName, record.flowerName),
        insectGroup: record.insectGroup && getPreferredSpelling(spellings.insectGroup, record.insectGroup),
        insectName: getPreferredSpelling(spellings.insectName, record.insectName),
      }),
    );
    return write(encodeCsvRows(rows));
  });
}

/** Writes the visit counts with one row per plant and one column per insect, the orientation of R's bipartite. */
export async function writeMatrixCsv(
  { plants, insects, edges }: Network,
  write: WriteChunk,
  progress: Progress,
): Promise<void> {
  const weightsByPlant = plants.map(() => new Map<number, number>());
  for (const { plantIndex, insectIndex, weight } of edges) {
    weightsByPlant[plantIndex]?.set(insectIndex, weight);
  }

  await write(encodeCsvHeader(['flower_name', ...insects.map((insect) => insect.name)]));
  for (const [plantIndex, plant] of plants.entries()) {
    await progress.report(plantIndex / plants.length);
    const counts = insects.map((_insect, insectIndex) => weightsByPlant[plantIndex]?.get(insectIndex) ?? 0);
    await write(encodeCsvRows([[plant.name, ...counts]]));
  }
}
