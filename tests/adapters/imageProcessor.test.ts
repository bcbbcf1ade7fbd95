import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '../../services/imageProcessor';
import { describeOn } from './support/platformTests';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const PHOTO_URI = 'file:///cache/ImagePicker/1.jpeg';
const SAVED_URI = 'file:///cache/ImageManipulator/1.jpg';

const saveAsync = jest.fn();
let unreleasedObjects;
let transforms;

function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createContext(source) {
  return createSharedObject({
    crop: (crop) => transforms.push({ crop }),
    resize: (resize) => transforms.push({ resize }),
    async renderAsync() {
      if (source !== PHOTO_URI && !unreleasedObjects.has(source)) {
        throw new Error('Could not load the image');
      }
      return createSharedObject({ width: 3000, height: 4000, saveAsync });
    },
  });
}

beforeEach(() => {
  unreleasedObjects = new Set();
  transforms = [];
  saveAsync.mockReset().mockResolvedValue({ uri: SAVED_URI });
  jest.mocked(ImageManipulator.manipulate).mockReset().mockImplementation(createContext);
});

test('open reports the size of the decoded image', async () => {
  expect(await imageProcessor.open(PHOTO_URI)).toMatchObject({ width: 3000, height: 4000 });
});

test('open rejects for an unreadable file and releases the context', async () => {
  await expect(imageProcessor.open('file:///cache/text.jpeg')).rejects.toThrow('Could not load');

  expect(unreleasedObjects.size).toBe(0);
});

test('saveJpeg encodes at the given quality and returns the URI', async () => {
  const image = await imageProcessor.open(PHOTO_URI);

  expect(await image.saveJpeg({ quality: 0.85 })).toBe(SAVED_URI);
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test('saveJpeg crops before resizing', async () => {
  const image = await imageProcessor.open(PHOTO_URI);

  await image.saveJpeg({
    crop: { x: 10, y: 20, width: 400, height: 400 },
    size: { width: 224, height: 224 },
    quality: 1,
  });

  expect(transforms).toEqual([
    { crop: { originX: 10, originY: 20, width: 400, height: 400 } },
    { resize: { width: 224, height: 224 } },
  ]);
});

test('decodes the file once for several outputs', async () => {
  const image = await imageProcessor.open(PHOTO_URI);

  await image.saveJpeg({ quality: 1 });
  await image.saveJpeg({ quality: 1 });

  const sources = jest.mocked(ImageManipulator.manipulate).mock.calls.flat();
  expect(sources.filter((source) => source === PHOTO_URI)).toHaveLength(1);
});

test('releases every native object although saving fails', async () => {
  saveAsync.mockRejectedValue(new Error('Writing image data to the file has failed'));
  const image = await imageProcessor.open(PHOTO_URI);

  await expect(image.saveJpeg({ quality: 1 })).rejects.toThrow('has failed');
  image.release();

  expect(unreleasedObjects.size).toBe(0);
});

async function getResizedWidths(size) {
  const image = await imageProcessor.open(PHOTO_URI);
  await image.saveJpeg({ size, quality: 1 });
  return transforms.map(({ resize }) => resize.width);
}

describeOn('ios', () => {
  test('downscales in one step', async () => {
    expect(await getResizedWidths({ width: 192, height: 256 })).toEqual([192]);
  });
});

describeOn('android', () => {
  test('downscales by at most half in each step', async () => {
    expect(await getResizedWidths({ width: 192, height: 256 })).toEqual([1500, 750, 375, 192]);
  });
});
