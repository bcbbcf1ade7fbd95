import sharp from 'sharp';

import { limitLongEdge } from '../../src/domain/imageSize';
import { MAX_PHOTO_EDGE_PX } from '../../constants/limits';

/**
 * Returns the classifier's image processor and file system, backed by sharp and by `files` in memory. Like the app's
 * import, `open` makes a photo upright and limits its long edge.
 */
export function createSharpImages() {
  const files = new Map();
  let fileCount = 0;

  async function open(uri) {
    const source = sharp(files.get(uri) ?? uri).autoOrient();
    const size = limitLongEdge((await source.metadata()).autoOrient, MAX_PHOTO_EDGE_PX);
    const { data, info } = await source
      .resize({ ...size, fit: 'fill' })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });

    async function saveJpeg({ crop, size: outputSize, quality }) {
      const jpeg = await sharp(data, { raw: info })
        .extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
        .resize({ ...outputSize, fit: 'fill' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer();
      fileCount += 1;
      const jpegUri = `memory://${fileCount}.jpg`;
      files.set(jpegUri, jpeg);
      return jpegUri;
    }

    return { ...size, saveJpeg, release: () => undefined };
  }

  const fileSystem = {
    readBytes: async (uri) => files.get(uri),
    deleteFile: async (uri) => void files.delete(uri),
  };
  return { files, imageProcessor: { open }, fileSystem };
}
