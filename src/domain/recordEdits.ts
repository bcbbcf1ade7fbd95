import { z } from 'zod';

import type { CarryOver, Draft, RecordEdits } from '../../types/capture';
import type { Observation, ObservationChanges, ObservationLocation } from '../../types/models';
import { positionSchema } from './positionInput';
import { memoSchema, nameSchema } from './textSchemas';

/** The fields that accept typed text, in the editor's order. */
export const TYPED_FIELDS = ['flowerName', 'insectName', 'memo', 'latitudeText', 'longitudeText'] as const;

export type TypedField = (typeof TYPED_FIELDS)[number];
export type FieldErrors = Partial<Record<TypedField, string>>;

const typedEditsSchema = z
  .object({ flowerName: nameSchema, insectName: nameSchema, memo: memoSchema, position: positionSchema })
  .partial();

/** Returns the first Japanese error message of each invalid field. */
export function validateEdits(edits: RecordEdits): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of typedEditsSchema.safeParse(edits).error?.issues ?? []) {
    errors[issue.path.at(-1) as TypedField] ??= issue.message;
  }
  return errors;
}

/** Retyping the recorded coordinates must not replace their source and accuracy. */
function isRetypedLocation(location: ObservationLocation, observation: Observation): boolean {
  return (
    location.locationSource === 'manual' &&
    location.latitude === observation.latitude &&
    location.longitude === observation.longitude
  );
}

export function omitUnchangedFields<Fields extends object>(
  observation: Observation,
  fields: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== observation[field as keyof Observation]),
  ) as Partial<Fields>;
}

/** Returns, in stored form, the fields in which `edits` differ from `observation`. Throws on invalid `edits`. */
export function getObservationChanges({ observation, edits }: Draft): ObservationChanges {
  const { position: _position, suggestions: _suggestions, ...fields } = edits;
  const { position: location, ...textFields } = typedEditsSchema.parse(edits);
  const values: ObservationChanges = {
    ...fields,
    ...textFields,
    ...(location && !isRetypedLocation(location, observation) ? location : {}),
  };
  return omitUnchangedFields(observation, values);
}

export function hasNewSuggestions({ suggestions, edits }: Draft): boolean {
  return edits.suggestions !== undefined && JSON.stringify(edits.suggestions) !== JSON.stringify(suggestions);
}

/** Returns whether leaving the editor would lose anything. A new record always would: its photo. */
export function hasUnsavedChanges(draft: Draft): boolean {
  return (
    draft.origin !== null ||
    hasNewSuggestions(draft) ||
    !typedEditsSchema.safeParse(draft.edits).success ||
    Object.keys(getObservationChanges(draft)).length > 0
  );
}

/** Returns undefined when `observation` has neither a flower name nor a weather. */
export function getCarryOver({ flowerName, weather }: Observation): CarryOver | undefined {
  return flowerName === '' && weather === 'unknown' ? undefined : { flowerName, weather };
}
