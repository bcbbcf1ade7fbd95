import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { ImageProcessor, JpegOptions, Size } from '../types/services';

async function renderAndRelease(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Android's bilinear filter skips pixels below half scale, which aliases thumbnails and the model's input. */
function downscaleByHalves(context: ImageManipulatorContext, sourceSize: Size, targetSize: Size): void {
  let { width, height } = sourceSize;
  while (width > targetSize.width * 2 && height > targetSize.height * 2) {
    width = Math.ceil(width / 2);
    height = Math.ceil(height / 2);
    context.resize({ width, height });
  }
}

async function saveJpeg(source: ImageRef, { crop, size, quality }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  if (crop) {
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  }
  if (size) {
    if (Platform.OS === 'android') {
      downscaleByHalves(context, crop ?? source, size);
    }
    context.resize({ width: size.width, height: size.height });
  }
  const image = await renderAndRelease(context);
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return uri;
  } finally {
    image.release();
  }
}

export const imageProcessor: ImageProcessor = {
  async open(uri) {
    const image = await renderAndRelease(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      saveJpeg: (options) => saveJpeg(image, options),
      release: () => image.release(),
    };
  },
};
