// Enlarges the sprites in scripts/sprites with nearest-neighbour sampling, because a phone smooths what it scales.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const SOURCE_DIRECTORY = path.join(__dirname, 'sprites');
const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');

const SPRITE_SCALE = 12;
const BACKGROUND_SCALE = 6;
const ICON_EDGE_PX = 1024;
const SPRITE_EDGE_PX = 32;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

async function enlargeSprite(fileName: string, scale: number): Promise<Sharp> {
  const image = sharp(path.join(SOURCE_DIRECTORY, fileName));
  const { width } = await image.metadata();
  return image.resize({ width: width * scale, kernel: 'nearest' });
}

async function writePng(image: Sharp, assetPath: string): Promise<void> {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, assetPath));
}

/** Centres the bee on a transparent square of ICON_EDGE_PX. */
async function createBeeIcon(scale: number): Promise<Sharp> {
  const margin = (ICON_EDGE_PX - SPRITE_EDGE_PX * scale) / 2;
  const bee = await enlargeSprite('group-hymenoptera.png', scale);
  return bee.extend({ top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT });
}

async function generateArt(): Promise<void> {
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    if (fileName !== 'app-icon.png') {
      const scale = fileName === 'home-background.png' ? BACKGROUND_SCALE : SPRITE_SCALE;
      await writePng(await enlargeSprite(fileName, scale), path.join('art', fileName));
    }
  }
  await writePng((await enlargeSprite('app-icon.png', 16)).removeAlpha(), 'icon.png');
  // Android masks an adaptive icon to the central 61% of its width.
  await writePng(await createBeeIcon(16), 'adaptive-icon.png');
  await writePng(await createBeeIcon(20), 'splash-icon.png');
}

void generateArt();
