import type { ImageProcessor, JpegOptions, Rect, Size } from '../../types/services';
import type { DevicePlatform } from './devicePlatform';
import { createFakeJpeg, getFakeJpegSize } from './fakeJpeg';
import type { MemoryFileSystem } from './memoryFileSystem';

interface SavedJpeg extends Size {
  sourceUri: string;
  options: JpegOptions;
}

/** Opens only the bytes of `createFakeJpeg`. */
export interface FakeImageProcessor extends ImageProcessor {
  savedJpegs: SavedJpeg[];
  /** The number of images opened and not yet released. */
  openImageCount: number;
}

function assertCropInside(crop: Rect, image: Size): void {
  const isInside =
    crop.x >= 0 && crop.y >= 0 && crop.x + crop.width <= image.width && crop.y + crop.height <= image.height;
  if (!isInside) {
    throw new RangeError(`crop is ${JSON.stringify(crop)}, expected inside ${image.width}×${image.height}`);
  }
}

export function createFakeImageProcessor(
  platform: DevicePlatform,
  fileSystem: MemoryFileSystem,
): FakeImageProcessor {
  async function saveJpeg(sourceUri: string, sourceSize: Size, options: JpegOptions): Promise<string> {
    if (options.crop) {
      assertCropInside(options.crop, sourceSize);
    }
    const { width, height } = options.size ?? options.crop ?? sourceSize;
    const uri = fileSystem.createTemporaryUri('ImageManipulator', 'jpg');
    try {
      await fileSystem.writeBytes(uri, createFakeJpeg({ width, height }));
    } catch (error) {
      // On a full disk, Android returns the truncated file and iOS rejects without leaving one.
      if (platform === 'ios') {
        await fileSystem.deleteFile(uri);
        throw error;
      }
    }
    processor.savedJpegs.push({ width, height, sourceUri, options });
    return uri;
  }

  const processor: FakeImageProcessor = {
    savedJpegs: [],
    openImageCount: 0,
    async open(uri) {
      const size = getFakeJpegSize(await fileSystem.readBytes(uri));
      processor.openImageCount += 1;
      return {
        ...size,
        saveJpeg: (options) => saveJpeg(uri, size, options),
        release() {
          processor.openImageCount -= 1;
        },
      };
    },
  };
  return processor;
}
