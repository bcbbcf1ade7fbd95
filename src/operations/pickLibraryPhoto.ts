import type { CaptureTarget } from '../../types/capture';
import type { PickedPhoto } from '../../types/services';
import { deletePendingPick, replacePendingPick } from '../database/pendingPickRepository';
import type { AppRuntime } from './runtime';

/**
 * Opens the photo picker; returns null when the user cancels. `target` is stored meanwhile for `recoverPendingPick`,
 * because Android can kill the app behind the picker.
 */
export async function pickLibraryPhoto(
  runtime: AppRuntime,
  target: CaptureTarget,
): Promise<PickedPhoto | null> {
  await runtime.database.transact((sql) => replacePendingPick(sql, target));
  try {
    return await runtime.services.photoPicker.pickPhoto();
  } finally {
    // A remaining row has no effect, and the next pick or launch deletes it.
    await runtime.database.transact(deletePendingPick).catch(() => undefined);
  }
}
