import type { ImageProcessor, JpegOptions } from '../../types/services';
import type { BrowserFileSystem } from './browserFileSystem';
import { createCanvasContext, encodeJpeg } from './canvas';

function encodeRegion(bitmap: ImageBitmap, { crop, size, quality }: JpegOptions): Promise<Uint8Array> {
  const source = crop ?? { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
  const target = size ?? source;
  const context = createCanvasContext(target);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    source.x,
    source.y,
    source.width,
    source.height,
    0,
    0,
    target.width,
    target.height,
  );
  return encodeJpeg(context, quality);
}

/**
 * Draws on a canvas. expo-image-manipulator's web build encodes a PNG at each step and resamples in JavaScript, which
 * can use up the classifier's timeout.
 */
export function createBrowserImageProcessor(fileSystem: BrowserFileSystem): ImageProcessor {
  return {
    async open(uri) {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(await fileSystem.readBytes(uri))]));
      return {
        width: bitmap.width,
        height: bitmap.height,
        saveJpeg: async (options) => fileSystem.addTemporaryFile(await encodeRegion(bitmap, options)),
        release: () => bitmap.close(),
      };
    },
  };
}
