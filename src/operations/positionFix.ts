import { POSITION_TIMEOUT_MS } from '../../constants/limits';
import type { ObservationLocation } from '../../types/models';
import type { LocationProvider, PositionFix } from '../../types/services';
import { LOCATION_STRINGS } from '../data/strings/capture';
import { findDraft, writeDraft } from '../database/draftRepository';
import { findObservation } from '../database/observationRepository';
import { AppError } from '../domain/errors';
import { NO_LOCATION, toObservationLocation } from '../domain/location';
import { applyObservationChanges } from './observations';
import { getTimestamp, type AppRuntime } from './runtime';

/** iOS can answer with a cached fix from an earlier position. */
export const MAX_FIX_AGE_MS = 15_000;

/** Returns null when the provider fails or takes longer than POSITION_TIMEOUT_MS. */
function waitForFix(provider: LocationProvider): Promise<PositionFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    provider
      .getCurrentFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Requests one fix. Without a fresh one, throws an AppError that tells the user what to do. */
export async function getCurrentLocation(runtime: AppRuntime): Promise<ObservationLocation> {
  const { location: provider, clock } = runtime.services;
  const { status } = await provider.requestPermission();
  if (status !== 'granted') {
    throw new AppError(`location permission is ${status}`, LOCATION_STRINGS.denied);
  }
  if (!(await provider.isEnabled())) {
    throw new AppError('location services are disabled', LOCATION_STRINGS.disabled);
  }
  const oldestTimestampMs = clock.getCurrentTime().getTime() - MAX_FIX_AGE_MS;
  const fix = await waitForFix(provider);
  const isFresh = fix !== null && fix.timestampMs >= oldestTimestampMs;
  const location = isFresh ? toObservationLocation(fix, 'device') : NO_LOCATION;
  if (location.locationSource === 'none') {
    throw new AppError(`no valid, fresh fix within ${POSITION_TIMEOUT_MS} ms`, LOCATION_STRINGS.unavailable);
  }
  return location;
}

/**
 * Gives `location` to a new record's draft, where a typed position takes precedence on save, or to a saved record
 * that has no position. Does nothing when the record was discarded or deleted.
 */
export async function applyShotLocation(
  runtime: AppRuntime,
  observationId: string,
  location: ObservationLocation,
): Promise<void> {
  const timestamp = getTimestamp(runtime);
  const event = await runtime.database.transact(async (sql) => {
    const draft = await findDraft(sql, observationId);
    if (draft?.origin) {
      await writeDraft(sql, { ...draft, observation: { ...draft.observation, ...location } }, timestamp);
      return null;
    }
    const observation = await findObservation(sql, observationId);
    return observation?.locationSource === 'none'
      ? applyObservationChanges(sql, [observationId], location, timestamp)
      : null;
  });
  if (event !== null) {
    runtime.changeEvents.emit(event);
  }
}
