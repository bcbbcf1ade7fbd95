import { Asset } from 'expo-asset';

import type { Size } from '../../types/services';
import beePhoto from '../assets/honey-bee.jpg';
import { createCanvasContext, loadImage } from './canvas';

export const BEE_PHOTO_URL = Asset.fromModule(beePhoto).uri;

/** The point that stays fixed when the photo is cropped or zoomed, in fractions of its width and height. */
export const BEE_FOCUS = { x: 0.2, y: 0.5 };

/** Draws the photo as CSS does with `object-fit: cover` at BEE_FOCUS, then magnifies it about the centre. */
export async function drawBeePhoto(size: Size, magnification: number): Promise<CanvasRenderingContext2D> {
  const photo = await loadImage(BEE_PHOTO_URL);
  const coverScale = Math.max(size.width / photo.width, size.height / photo.height);
  const width = photo.width * coverScale;
  const height = photo.height * coverScale;

  const context = createCanvasContext(size);
  context.translate((size.width * (1 - magnification)) / 2, (size.height * (1 - magnification)) / 2);
  context.scale(magnification, magnification);
  context.drawImage(
    photo,
    (size.width - width) * BEE_FOCUS.x,
    (size.height - height) * BEE_FOCUS.y,
    width,
    height,
  );
  return context;
}
