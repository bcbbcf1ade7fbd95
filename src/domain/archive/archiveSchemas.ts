import { z } from 'zod';

import {
  BEHAVIOURS,
  INSECT_GROUP_KEYS,
  LOCATION_SOURCES,
  TIME_SOURCES,
  WEATHERS,
} from '../../../types/models';
import { MAX_LATITUDE, MAX_LONGITUDE } from '../location';
import { toSurveyNameKey } from '../names';
import { sumValues } from '../numbers';
import { memoSchema, nameSchema, observerNameSchema, surveyNameSchema } from '../textSchemas';
import { ArchiveError } from './archiveError';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  MAX_ARCHIVE_RECORDS,
  MAX_ARCHIVE_SURVEYS,
  RECORDS_PER_PAGE,
} from './archiveLayout';

const MAX_SUGGESTION_RANK = 3;
const MAX_MODEL_VERSION_LENGTH = 100;

/** An id becomes part of an entry name when the record is exported again, so it must be a safe file name. */
const idSchema = z.string().regex(/^[0-9A-Za-z][\w-]{0,63}$/);

/** The fixed width makes string order equal time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });

const zonedTimeSchema = z.iso.datetime({ offset: true, precision: 0 }).regex(/[+-]\d\d:\d\d$/);

function areDistinct(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

const suggestionSchema = z.object({
  rank: z.int().min(1).max(MAX_SUGGESTION_RANK),
  label: z.enum(INSECT_GROUP_KEYS),
  confidence: z.number().min(0).max(1),
  modelVersion: z.string().max(MAX_MODEL_VERSION_LENGTH),
});

const recordSchema = z
  .object({
    id: idSchema,
    surveyId: idSchema,
    hasPhoto: z.boolean(),
    isCorrected: z.boolean().default(false),
    observedAt: zonedTimeSchema,
    timeSource: z.enum(TIME_SOURCES),
    latitude: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE).nullable(),
    longitude: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE).nullable(),
    locationAccuracyM: z.number().nonnegative().nullable(),
    locationSource: z.enum(LOCATION_SOURCES),
    flowerName: nameSchema,
    insectGroup: nameSchema.nullable().transform((name) => name || null),
    insectName: nameSchema,
    behaviour: z.enum(BEHAVIOURS),
    weather: z.enum(WEATHERS),
    memo: memoSchema,
    observerName: observerNameSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    suggestions: z
      .array(suggestionSchema)
      .refine((suggestions) => areDistinct(suggestions.map(({ rank }) => rank)), 'ranks must be distinct'),
  })
  .refine(
    ({ latitude, longitude }) => (latitude === null) === (longitude === null),
    'latitude and longitude must both be null or both be numbers',
  );

const surveySchema = z.object({
  id: idSchema,
  name: surveyNameSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  recordCount: z.int().nonnegative(),
});

/** The fields that every version of the format keeps. */
const headerSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int().positive() });

const manifestSchema = headerSchema.extend({
  createdAt: timestampSchema,
  includesLocation: z.boolean(),
  pageCount: z.int().nonnegative(),
  surveys: z
    .array(surveySchema)
    .refine((surveys) => areDistinct(surveys.map(({ id }) => id)), 'survey ids must be distinct')
    .refine(
      (surveys) => areDistinct(surveys.map(({ name }) => toSurveyNameKey(name))),
      'survey names must be distinct',
    ),
});

export type ArchiveRecord = z.infer<typeof recordSchema>;
export type ArchiveSurvey = z.infer<typeof surveySchema>;
export type ArchiveManifest = z.infer<typeof manifestSchema>;

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new ArchiveError('invalidData', `the ${bytes.length} bytes are not UTF-8 JSON`, { cause: error });
  }
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ArchiveError('invalidData', z.prettifyError(result.error));
  }
  return result.data;
}

export function parseManifest(bytes: Uint8Array): ArchiveManifest {
  const json = decodeJson(bytes);
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new ArchiveError('foreign', `the manifest lacks format "${ARCHIVE_FORMAT}" or its version`);
  }
  if (header.version > ARCHIVE_VERSION) {
    throw new ArchiveError(
      'newerVersion',
      `version is ${header.version}, expected at most ${ARCHIVE_VERSION}`,
    );
  }
  const manifest = parseValue(manifestSchema, json);
  const { surveys, pageCount } = manifest;
  const recordCount = sumValues(surveys.map((survey) => survey.recordCount));
  if (
    surveys.length > MAX_ARCHIVE_SURVEYS ||
    recordCount > MAX_ARCHIVE_RECORDS ||
    pageCount > MAX_ARCHIVE_RECORDS / RECORDS_PER_PAGE
  ) {
    throw new ArchiveError(
      'tooLarge',
      `the manifest declares ${surveys.length} surveys, ${recordCount} records and ${pageCount} pages`,
    );
  }
  return manifest;
}

/** Returns the records with their text in its stored form and without unknown fields. */
export function parseRecordPage(bytes: Uint8Array): ArchiveRecord[] {
  const values = parseValue(z.array(z.unknown()).max(RECORDS_PER_PAGE), decodeJson(bytes));
  return values.map((value) => parseValue(recordSchema, value));
}
