import type { PhotoPicker, PickedPhoto } from '../../types/services';
import { createFakeJpeg } from './fakeJpeg';
import type { MemoryFileSystem } from './memoryFileSystem';

interface LibraryPhoto {
  exif?: PickedPhoto['exif'];
  /** Defaults to a new fake JPEG. */
  bytes?: Uint8Array;
}

/** Each `pickPhoto` takes the next queued result. With an empty queue, the user cancels. */
export interface FakePhotoPicker extends PhotoPicker {
  queuePhoto(photo?: LibraryPhoto): void;
  queueCancellation(): void;
  queueError(error: Error): void;
  /** Queues a pick that never returns, as when Android destroys the activity behind the picker. */
  queueInterruption(): void;
  /** Sets the result of the next `getPendingPhoto`. */
  setPendingPhoto(photo?: LibraryPhoto): void;
  pickCount: number;
}

export function createFakePhotoPicker(fileSystem: MemoryFileSystem): FakePhotoPicker {
  const queuedResults: (() => Promise<PickedPhoto | null>)[] = [];
  let pendingPhoto: PickedPhoto | null = null;

  function copyToCache({ exif = null, bytes = createFakeJpeg() }: LibraryPhoto = {}): PickedPhoto {
    const uri = fileSystem.createTemporaryUri('ImagePicker', 'jpeg');
    fileSystem.putFile(uri, bytes);
    return { uri, exif };
  }

  const picker: FakePhotoPicker = {
    pickCount: 0,
    queuePhoto: (photo) => void queuedResults.push(async () => copyToCache(photo)),
    queueCancellation: () => void queuedResults.push(async () => null),
    queueError: (error) => void queuedResults.push(() => Promise.reject(error)),
    queueInterruption: () => void queuedResults.push(() => new Promise(() => undefined)),
    setPendingPhoto(photo) {
      pendingPhoto = copyToCache(photo);
    },
    async pickPhoto() {
      picker.pickCount += 1;
      return queuedResults.shift()?.() ?? null;
    },
    async getPendingPhoto() {
      const photo = pendingPhoto;
      pendingPhoto = null;
      return photo;
    },
  };
  return picker;
}
