import { MAX_PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from '../../constants/limits';
import type { DecodedImage, FileSystem, JpegOptions } from '../../types/services';
import { StorageFullError } from '../domain/errors';
import { getCenterSquare, limitLongEdge } from '../domain/imageSize';
import { getThumbnailPath } from '../domain/photoPaths';
import { runWithFileReader, writeWithStorageCheck } from './storage';

const PHOTO_QUALITY = 0.85;
const THUMBNAIL_QUALITY = 0.75;

/** Android reports success for a JPEG that a full disk truncated; such a file lacks the marker FF D9. */
function assertJpegEndMarker(fileSystem: FileSystem, uri: string): Promise<void> {
  return runWithFileReader(fileSystem, uri, async (reader) => {
    const [firstByte, secondByte] = await reader.read(Math.max(0, reader.sizeBytes - 2), 2);
    if (firstByte !== 0xff || secondByte !== 0xd9) {
      throw new StorageFullError(`${uri} has ${reader.sizeBytes} bytes and no JPEG end marker`);
    }
  });
}

function writeJpeg(
  fileSystem: FileSystem,
  image: DecodedImage,
  options: Required<Pick<JpegOptions, 'size'>> & JpegOptions,
  path: string,
): Promise<void> {
  // One byte a pixel is an upper estimate of the file size at these qualities.
  return writeWithStorageCheck(fileSystem, options.size.width * options.size.height, async () => {
    const temporaryUri = await image.saveJpeg(options);
    try {
      await assertJpegEndMarker(fileSystem, temporaryUri);
      await fileSystem.moveFile(temporaryUri, fileSystem.getDocumentUri(path));
    } finally {
      await fileSystem.deleteFile(temporaryUri);
    }
  });
}

// Call both functions inside `reservePhotoPaths`.

export function writePhoto(fileSystem: FileSystem, image: DecodedImage, photoPath: string): Promise<void> {
  return writeJpeg(
    fileSystem,
    image,
    { size: limitLongEdge(image, MAX_PHOTO_EDGE_PX), quality: PHOTO_QUALITY },
    photoPath,
  );
}

export function writeThumbnail(
  fileSystem: FileSystem,
  image: DecodedImage,
  photoPath: string,
): Promise<void> {
  const crop = getCenterSquare(image);
  const size = limitLongEdge(crop, THUMBNAIL_EDGE_PX);
  return writeJpeg(
    fileSystem,
    image,
    { crop, size, quality: THUMBNAIL_QUALITY },
    getThumbnailPath(photoPath),
  );
}
