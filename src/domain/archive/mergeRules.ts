import { MAX_SURVEY_NAME_LENGTH } from '../../../constants/limits';
import type { ObservationChanges } from '../../../types/models';
import type { ArchiveRecord } from './archiveSchemas';

/** The stored copy of an archive's record. */
export interface StoredVersion {
  surveyId: string;
  /** Null when the record was created or edited on this device. */
  importedVersion: string | null;
  /** 1 when the stored version was edited after an import, for example on the device that wrote a backup. */
  isCorrected: 0 | 1;
  latitude: number | null;
  longitude: number | null;
}

export function shouldReplaceRecord(stored: StoredVersion, record: ArchiveRecord): boolean {
  if (stored.importedVersion === null || (stored.isCorrected && !record.isCorrected)) {
    return false;
  }
  if (record.updatedAt !== stored.importedVersion) {
    return record.updatedAt > stored.importedVersion;
  }
  // The same version can arrive first in an archive without positions.
  return (
    record.latitude !== null && (record.latitude !== stored.latitude || record.longitude !== stored.longitude)
  );
}

/** Returns the fields that a newer version replaces. The record keeps its survey and its photo. */
export function getReplacedFields(
  record: ArchiveRecord,
  includesLocation: boolean,
): ObservationChanges & { updatedAt: string } {
  const { latitude, longitude, locationAccuracyM, locationSource } = record;
  return {
    observedAt: record.observedAt,
    timeSource: record.timeSource,
    flowerName: record.flowerName,
    insectGroup: record.insectGroup,
    insectName: record.insectName,
    behaviour: record.behaviour,
    weather: record.weather,
    memo: record.memo,
    observerName: record.observerName,
    updatedAt: record.updatedAt,
    ...(includesLocation && { latitude, longitude, locationAccuracyM, locationSource }),
  };
}

/** Returns `name (copyNumber)`, with `name` shortened so that the result is a valid survey name. */
export function appendCopyNumber(name: string, copyNumber: number): string {
  const suffix = ` (${copyNumber})`;
  const keptCharacters = Array.from(name).slice(0, MAX_SURVEY_NAME_LENGTH - suffix.length);
  return keptCharacters.join('').trimEnd() + suffix;
}
