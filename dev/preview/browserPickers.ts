import type { FilePicker, PhotoPicker } from '../../types/services';
import type { DevicePlatform } from '../fakes/devicePlatform';
import { copyToInbox, type UserFile } from '../fakes/fakeFilePicker';
import type { BrowserFileSystem } from './browserFileSystem';
import { readPickerExif } from './pickerExif';

/** Opens the browser's file chooser. Returns an empty list when the user cancels. */
async function chooseFiles(options: Pick<HTMLInputElement, 'accept' | 'multiple'>): Promise<UserFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function createBrowserPhotoPicker(
  platform: DevicePlatform,
  fileSystem: BrowserFileSystem,
): PhotoPicker {
  return {
    async pickPhoto() {
      const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
      return file
        ? { uri: fileSystem.addTemporaryFile(file.bytes), exif: readPickerExif(file.bytes, platform) }
        : null;
    },
    getPendingPhoto: async () => null,
  };
}

export function createBrowserFilePicker(fileSystem: BrowserFileSystem): FilePicker {
  return {
    async pickFiles() {
      const files = await chooseFiles({ accept: '', multiple: true });
      return files.map((file) => copyToInbox(fileSystem, file));
    },
  };
}
