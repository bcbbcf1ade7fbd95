import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { getExportedPhotoName } from '../archive/archiveLayout';
import type { CsvRecord } from './csvRecord';
import type { CsvColumns } from './encodeCsv';

const CONFIDENCE_DECIMALS = 3;

export const RECORD_COLUMNS: CsvColumns<CsvRecord> = {
  survey: (record) => record.surveyName,
  observed_at: (record) => record.observedAt,
  latitude: (record) => record.latitude,
  longitude: (record) => record.longitude,
  flower_name: (record) => record.flowerName,
  insect_group: (record) => record.insectGroup,
  insect_name: (record) => record.insectName,
  behaviour: (record) => record.behaviour,
  weather: (record) => record.weather,
  memo: (record) => record.memo,
  suggestion_1: ({ suggestions: [first] }) => (first ? LABELS_BY_KEY[first.label].displayName : null),
  suggestion_1_confidence: ({ suggestions: [first] }) =>
    first ? Number(first.confidence.toFixed(CONFIDENCE_DECIMALS)) : null,
  photo_file: (record) => getExportedPhotoName(record.id),
};
