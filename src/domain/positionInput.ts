import { z } from 'zod';

import { COORDINATE_DECIMALS } from '../../constants/limits';
import type { PositionInput } from '../../types/capture';
import type { ObservationLocation } from '../../types/models';
import { POSITION_STRINGS } from '../data/strings/recordEditor';
import { MAX_LATITUDE, MAX_LONGITUDE, NO_LOCATION, toObservationLocation } from './location';
import { normalizeName } from './names';

/** Hyphens, dashes, the minus sign, and the long vowel mark that a Japanese keyboard types for the minus key. */
const MINUS_VARIANTS = /[\u2010-\u2015\u2212ー]/g;
const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Both numbers need a decimal point, so that the decimal comma in `35,68` is not read as a separator. */
const COORDINATE_PAIR = /^\(?([+-]?\d+\.\d+) ?[,、 ] ?([+-]?\d+\.\d+)\)?$/;

function normalizeCoordinateText(text: string): string {
  return normalizeName(text).replace(MINUS_VARIANTS, '-').replace(/。/g, '.');
}

function formatCoordinate(degrees: number | null): string {
  return degrees === null ? '' : String(Number(degrees.toFixed(COORDINATE_DECIMALS)));
}

export function toPositionInput(location: ObservationLocation): PositionInput {
  return {
    latitudeText: formatCoordinate(location.latitude),
    longitudeText: formatCoordinate(location.longitude),
    accuracyM: location.locationAccuracyM,
    source: location.locationSource,
  };
}

export function isPositionEmpty(input: PositionInput): boolean {
  return input.latitudeText === '' && input.longitudeText === '';
}

export function hasSameText(first: PositionInput, second: PositionInput): boolean {
  return first.latitudeText === second.latitudeText && first.longitudeText === second.longitudeText;
}

/**
 * Distributes a pair such as `35.68, 139.76` in either field over both fields, rounded because map apps copy more
 * than COORDINATE_DECIMALS decimals. Without a pair, returns `input` itself.
 */
export function splitCoordinatePair(input: PositionInput): PositionInput {
  const match =
    COORDINATE_PAIR.exec(normalizeCoordinateText(input.latitudeText)) ??
    COORDINATE_PAIR.exec(normalizeCoordinateText(input.longitudeText));
  if (match === null) {
    return input;
  }
  return {
    ...input,
    latitudeText: formatCoordinate(Number(match[1])),
    longitudeText: formatCoordinate(Number(match[2])),
  };
}

function countDecimals(text: string): number {
  return text.split('.')[1]?.length ?? 0;
}

function createCoordinateSchema(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeCoordinateText)
    .refine((text) => text === '' || DECIMAL_NUMBER.test(text), {
      error: POSITION_STRINGS.invalidNumber,
      abort: true,
    })
    .refine((text) => Math.abs(Number(text)) <= limit, POSITION_STRINGS.formatRange(limit))
    .refine(
      (text) => countDecimals(text) <= COORDINATE_DECIMALS,
      POSITION_STRINGS.formatDecimals(COORDINATE_DECIMALS),
    );
}

function convertToLocation(input: PositionInput): ObservationLocation {
  const { latitudeText, longitudeText, accuracyM, source } = input;
  if (latitudeText === '' || source === 'none') {
    return NO_LOCATION;
  }
  const position = { latitude: Number(latitudeText), longitude: Number(longitudeText), accuracyM };
  return toObservationLocation(position, source);
}

/** Converts a PositionInput to its stored form. An issue's path is `latitudeText` or `longitudeText`. */
export const positionSchema = z.preprocess(
  splitCoordinatePair,
  z
    .object({
      latitudeText: createCoordinateSchema(MAX_LATITUDE),
      longitudeText: createCoordinateSchema(MAX_LONGITUDE),
      accuracyM: z.number().nullable(),
      source: z.custom<PositionInput['source']>(),
    })
    .refine((input) => input.latitudeText !== '' || input.longitudeText === '', {
      error: POSITION_STRINGS.pairRequired,
      path: ['latitudeText'],
    })
    .refine((input) => input.longitudeText !== '' || input.latitudeText === '', {
      error: POSITION_STRINGS.pairRequired,
      path: ['longitudeText'],
    })
    .transform(convertToLocation),
);

/** Returns the stored form of `input`, or NO_LOCATION while it is invalid. */
export function parsePosition(input: PositionInput): ObservationLocation {
  return positionSchema.safeParse(input).data ?? NO_LOCATION;
}
