import { Asset } from 'expo-asset';

import homeBackground from '../../assets/art/home-background.png';
import { THUMBNAIL_EDGE_PX } from '../../constants/limits';
import { GROUP_SPRITES, SPRITES } from '../../src/data/sprites';
import { getCenterSquare } from '../../src/domain/imageSize';
import { findGroupKey } from '../../src/domain/names';
import type { InsectGroupKey, Observation } from '../../types/models';
import { BEE_PHOTO_SUBJECT, getFlowerColor, type FlowerColor } from '../sampleData/species';
import { drawBeePhoto } from './beePhoto';
import { createCanvasContext, encodeJpeg, loadImage } from './canvas';

export interface SamplePhoto {
  photo: Uint8Array;
  thumbnail: Uint8Array;
}

const FLOWER_SPRITES: Record<FlowerColor, number> = {
  pink: SPRITES.flowerPink,
  purple: SPRITES.flowerPurple,
  white: SPRITES.flowerWhite,
  yellow: SPRITES.flowerYellow,
};

const BACKGROUND_ASPECT_RATIO = 420 / 150;

const PHOTO_SIZE = { width: 800, height: 600 };
const SPRITE_EDGE_PX = 320;

/** In pixels. Each keeps both subjects inside the centre square, which becomes the thumbnail. */
const LAYOUTS = [
  { backgroundX: -60, flower: { x: 130, y: 190 }, insect: { x: 360, y: 40 } },
  { backgroundX: -480, flower: { x: 350, y: 170 }, insect: { x: 120, y: 60 } },
  { backgroundX: -860, flower: { x: 150, y: 210 }, insect: { x: 350, y: 20 } },
] as const;

const photosBySubject = new Map<string, Promise<SamplePhoto>>();

async function drawScene(
  flowerColor: FlowerColor,
  groupKey: InsectGroupKey,
  layoutIndex: number,
): Promise<CanvasRenderingContext2D> {
  const { backgroundX, flower, insect } = LAYOUTS[layoutIndex] ?? LAYOUTS[0];
  const context = createCanvasContext(PHOTO_SIZE);
  context.imageSmoothingEnabled = false;

  async function drawSprite(sprite: number, x: number, y: number, width: number): Promise<void> {
    const image = await loadImage(Asset.fromModule(sprite).uri);
    context.drawImage(image, x, y, width, (width * image.height) / image.width);
  }

  await drawSprite(homeBackground, backgroundX, 0, PHOTO_SIZE.height * BACKGROUND_ASPECT_RATIO);
  await drawSprite(FLOWER_SPRITES[flowerColor], flower.x, flower.y, SPRITE_EDGE_PX);
  await drawSprite(GROUP_SPRITES[groupKey], insect.x, insect.y, SPRITE_EDGE_PX);
  return context;
}

async function encodeSamplePhoto(context: CanvasRenderingContext2D): Promise<SamplePhoto> {
  const { x, y, width, height } = getCenterSquare(PHOTO_SIZE);
  const thumbnail = createCanvasContext({ width: THUMBNAIL_EDGE_PX, height: THUMBNAIL_EDGE_PX });
  thumbnail.drawImage(context.canvas, x, y, width, height, 0, 0, THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX);
  return { photo: await encodeJpeg(context), thumbnail: await encodeJpeg(thumbnail) };
}

/** Returns the bee photo for a record of its subject, otherwise a scene of the record's flower and insect sprites. */
export function getSamplePhoto(observation: Observation, recordIndex: number): Promise<SamplePhoto> {
  const { flowerName, insectName, insectGroup } = observation;
  const isBeePhoto =
    flowerName === BEE_PHOTO_SUBJECT.flowerName && insectName === BEE_PHOTO_SUBJECT.insectName;
  const flowerColor = getFlowerColor(flowerName);
  const groupKey = findGroupKey(insectGroup) ?? 'other';
  const layoutIndex = recordIndex % LAYOUTS.length;

  const subject = isBeePhoto ? 'bee' : `${flowerColor}/${groupKey}/${layoutIndex}`;
  const photo =
    photosBySubject.get(subject) ??
    (isBeePhoto ? drawBeePhoto(PHOTO_SIZE, 1) : drawScene(flowerColor, groupKey, layoutIndex)).then(
      encodeSamplePhoto,
    );
  photosBySubject.set(subject, photo);
  return photo;
}
