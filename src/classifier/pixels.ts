import { decode } from 'jpeg-js';

import type { DecodedImage, FileSystem, Rect, Size } from '../../types/services';
import { CHANNEL_COUNT, INPUT_BYTE_LENGTH, INPUT_SIZE } from './model';

const JPEG_QUALITY = 0.9;
const PADDING_VALUE = 128;
const INPUT_ROW_LENGTH = INPUT_SIZE * CHANNEL_COUNT;

/** Row-major RGB values. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export type TemporaryFiles = Pick<FileSystem, 'readBytes' | 'deleteFile'>;

/** Returns `crop` of `image` resized to `size`. The image processor exposes pixels only through a JPEG file. */
export async function readPixels(
  image: DecodedImage,
  crop: Rect,
  size: Size,
  fileSystem: TemporaryFiles,
): Promise<Pixels> {
  const uri = await image.saveJpeg({ crop, size, quality: JPEG_QUALITY });
  try {
    return decode(await fileSystem.readBytes(uri), { useTArray: true, formatAsRGBA: false });
  } finally {
    await fileSystem.deleteFile(uri);
  }
}

/** Returns the model input whose top-left corner is at (`x`, `y`) of `pixels`, padded with grey where needed. */
export function extractTile(pixels: Pixels, x: number, y: number): Uint8Array<ArrayBuffer> {
  const tile = new Uint8Array(INPUT_BYTE_LENGTH).fill(PADDING_VALUE);
  const rowLength = Math.min(INPUT_SIZE, pixels.width - x) * CHANNEL_COUNT;
  const rowCount = Math.min(INPUT_SIZE, pixels.height - y);
  for (let row = 0; row < rowCount; row += 1) {
    const start = ((y + row) * pixels.width + x) * CHANNEL_COUNT;
    tile.set(pixels.data.subarray(start, start + rowLength), row * INPUT_ROW_LENGTH);
  }
  return tile;
}

export function flipVertically(tile: Uint8Array): Uint8Array<ArrayBuffer> {
  const flipped = new Uint8Array(INPUT_BYTE_LENGTH);
  for (let row = 0; row < INPUT_SIZE; row += 1) {
    const start = row * INPUT_ROW_LENGTH;
    flipped.set(tile.subarray(start, start + INPUT_ROW_LENGTH), (INPUT_SIZE - 1 - row) * INPUT_ROW_LENGTH);
  }
  return flipped;
}
