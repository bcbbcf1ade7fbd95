import type { CaptureTarget } from '../../types/capture';
import { importPhoto, type CameraPhoto } from './importPhoto';
import { applyShotLocation, getCurrentLocation } from './positionFix';
import type { AppRuntime } from './runtime';

export interface ImportedShot {
  observationId: string;
  /** Resolves when the position has been stored or is known to be unavailable. Never rejects. */
  positionRequest: Promise<void>;
}

/** Imports a camera photo and requests its position at the same time, without waiting for the position. */
export async function importShot(
  runtime: AppRuntime,
  photo: CameraPhoto,
  target: CaptureTarget,
): Promise<ImportedShot> {
  const idRequest = importPhoto(runtime, photo, target);
  const positionRequest = Promise.all([idRequest, getCurrentLocation(runtime)])
    .then(([observationId, location]) => applyShotLocation(runtime, observationId, location))
    // The record stays without a position, which the editor's banner reports.
    .catch(() => undefined);
  return { observationId: await idRequest, positionRequest };
}
