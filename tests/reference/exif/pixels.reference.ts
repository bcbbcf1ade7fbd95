import sharp from 'sharp';

import { MAX_PHOTO_EDGE_PX } from '../../../constants/limits';
import { createMemoryFileSystem } from '../../../dev/fakes/memoryFileSystem';
import { writePhoto } from '../../../src/operations/photoFiles';
import { createSharpImages } from '../../evaluation/sharpImages';
import { listDifferences, readExpectedPhotos } from './expectedPhotos';

const PHOTO_PATH = 'photos/reference.jpg';

/** sharp's prebuilt binary has no HEVC decoder. */
const UNDECODABLE_FILE = /\.hei[cf]$/i;

const GRID_SIZE = 16;
const LAST_CELL = GRID_SIZE - 1;

/** In grey levels out of 255. It allows for resampling and JPEG encoding. */
const MAX_MEAN_DIFFERENCE = 5;

/** For each EXIF orientation, the cell of the source's pixels that is displayed at `x`, `y`. */
const SOURCE_CELL_BY_ORIENTATION = {
  1: (x, y) => [x, y],
  2: (x, y) => [LAST_CELL - x, y],
  3: (x, y) => [LAST_CELL - x, LAST_CELL - y],
  4: (x, y) => [x, LAST_CELL - y],
  5: (x, y) => [y, x],
  6: (x, y) => [y, LAST_CELL - x],
  7: (x, y) => [LAST_CELL - y, LAST_CELL - x],
  8: (x, y) => [LAST_CELL - y, x],
};

/** Runs `writePhoto` on the file at `filePath` and returns the stored bytes. */
async function storePhoto(filePath) {
  const { files, imageProcessor } = createSharpImages();
  const fileSystem = createMemoryFileSystem('android');
  const image = await imageProcessor.open(filePath);
  // That processor limits the size by itself. Reporting the full size leaves the output size to `writePhoto`.
  const fullSizeImage = {
    ...(await sharp(filePath).metadata()).autoOrient,
    async saveJpeg(options) {
      const uri = await image.saveJpeg({
        ...options,
        crop: { x: 0, y: 0, width: image.width, height: image.height },
      });
      fileSystem.putFile(uri, files.get(uri));
      return uri;
    },
  };
  await writePhoto(fileSystem, fullSizeImage, PHOTO_PATH);
  return fileSystem.readBytes(fileSystem.getDocumentUri(PHOTO_PATH));
}

function getExpectedSize({ width, height, orientation }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(width, height));
  const [uprightWidth, uprightHeight] = orientation >= 5 ? [height, width] : [width, height];
  return { width: Math.round(uprightWidth * scale), height: Math.round(uprightHeight * scale) };
}

/** Returns GRID_SIZE × GRID_SIZE grey levels, without applying the EXIF orientation. */
async function readGreyGrid(input) {
  const opaquePng = await sharp(input).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
  return sharp(opaquePng).resize(GRID_SIZE, GRID_SIZE, { fit: 'fill' }).greyscale().raw().toBuffer();
}

async function checkOrientation(photo, storedBytes) {
  const sourceGrid = await readGreyGrid(photo.filePath);
  const storedGrid = await readGreyGrid(storedBytes);
  const getSourceCell = SOURCE_CELL_BY_ORIENTATION[photo.orientation ?? 1];
  const totalDifference = storedGrid.reduce((total, greyLevel, index) => {
    const [x, y] = getSourceCell(index % GRID_SIZE, Math.floor(index / GRID_SIZE));
    return total + Math.abs(greyLevel - sourceGrid[y * GRID_SIZE + x]);
  }, 0);
  return listDifferences(
    { meanDifference: totalDifference / storedGrid.length },
    { meanDifference: 0 },
    MAX_MEAN_DIFFERENCE,
  );
}

export async function runChecks(dataDirectory) {
  const results = [];
  for (const photo of readExpectedPhotos(dataDirectory).filter(({ file }) => !UNDECODABLE_FILE.test(file))) {
    const storedBytes = await storePhoto(photo.filePath);
    const expectedMetadata = { format: 'jpeg', exif: undefined, ...getExpectedSize(photo) };
    results.push({
      name: `${photo.file}: stored size and orientation`,
      failures: [
        ...listDifferences(await sharp(storedBytes).metadata(), expectedMetadata),
        ...(await checkOrientation(photo, storedBytes)),
      ],
    });
  }
  return results;
}
