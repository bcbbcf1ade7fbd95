import { buildPhotoPath } from '../../src/domain/photoPaths';
import type { Observation, Suggestion } from '../../types/models';
import { INITIAL_TIME } from '../fakes/fakeClock';

/** The fields of a record to seed. Text must be in its stored form. */
export interface ObservationSeed extends Partial<Observation> {
  suggestions?: Suggestion[];
}

/** Fills the absent `fields` as for a camera photo saved at INITIAL_TIME without any input or position. */
export function completeObservation(
  fields: Partial<Observation> & Pick<Observation, 'id' | 'surveyId'>,
): Observation {
  const timestamp = new Date(fields.observedAt ?? INITIAL_TIME).toISOString();
  return {
    photoPath: buildPhotoPath(fields.id),
    observedAt: INITIAL_TIME,
    timeSource: 'capture',
    latitude: null,
    longitude: null,
    locationAccuracyM: null,
    locationSource: typeof fields.latitude === 'number' ? 'device' : 'none',
    flowerName: '',
    insectGroup: null,
    insectName: '',
    behaviour: 'unknown',
    weather: 'unknown',
    memo: '',
    observerName: '',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}
