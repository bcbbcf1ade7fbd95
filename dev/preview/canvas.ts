import type { Size } from '../../types/services';

const DEFAULT_JPEG_QUALITY = 0.9;

export async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
}

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (context === null) {
    throw new Error(`no 2d context is available for a ${width}×${height} canvas`);
  }
  return context;
}

export async function encodeJpeg(
  context: CanvasRenderingContext2D,
  quality = DEFAULT_JPEG_QUALITY,
): Promise<Uint8Array> {
  const response = await fetch(context.canvas.toDataURL('image/jpeg', quality));
  return new Uint8Array(await response.arrayBuffer());
}
