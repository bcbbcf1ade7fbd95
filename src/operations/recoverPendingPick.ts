import { deletePendingPick, findPendingPick } from '../database/pendingPickRepository';
import { importPhoto } from './importPhoto';
import type { AppRuntime } from './runtime';

/** Turns a photo that was picked after Android killed the app into a draft. Never rejects. */
export async function recoverPendingPick(runtime: AppRuntime): Promise<void> {
  try {
    const target = await runtime.database.read(findPendingPick);
    if (target === null) {
      return;
    }
    await runtime.database.transact(deletePendingPick);
    const photo = await runtime.services.photoPicker.getPendingPhoto();
    if (photo !== null) {
      await importPhoto(runtime, { source: 'library', ...photo }, target);
    }
  } catch {
    // Nothing is lost: the original is still in the photo library.
  }
}
