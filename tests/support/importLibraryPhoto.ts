import { importPhoto } from '../../src/operations/importPhoto';
import type { CaptureTarget } from '../../types/capture';

/** Picks a new photo with the fake picker, imports it, and returns the id of its draft. */
export async function importLibraryPhoto(runtime, target: CaptureTarget) {
  runtime.fakes.photoPicker.queuePhoto();
  const photo = await runtime.fakes.photoPicker.pickPhoto();
  return importPhoto(runtime, { source: 'library', ...photo }, target);
}
