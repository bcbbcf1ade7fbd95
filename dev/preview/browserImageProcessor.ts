import { imageProcessor } from '../../services/imageProcessor';
import type { ImageProcessor } from '../../types/services';
import type { BrowserFileSystem } from './browserFileSystem';
import { fetchBytes } from './objectUrls';

/** The phone's adapter. In a browser it reads and returns URLs, which this maps to files of `fileSystem`. */
export function createBrowserImageProcessor(fileSystem: BrowserFileSystem): ImageProcessor {
  return {
    async open(uri) {
      const image = await imageProcessor.open(fileSystem.getUrl(uri));
      return {
        ...image,
        saveJpeg: async (options) =>
          fileSystem.addTemporaryFile(await fetchBytes(await image.saveJpeg(options))),
      };
    },
  };
}
