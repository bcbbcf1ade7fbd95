// Converts the sprites that the PDF report shows to SVG paths, because expo-print cannot load bundled assets.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { INSECT_GROUP_KEYS } from '../types/models';

const OUTPUT_PATH = path.join(__dirname, '..', 'src', 'data', 'vectorSprites.json');
const CHANNEL_COUNT = 4;

const FILE_NAMES = {
  ...Object.fromEntries(INSECT_GROUP_KEYS.map((key) => [key, `group-${key}.png`])),
  iconFlower: 'icon-flower.png',
  flowerPink: 'flower-pink.png',
  flowerYellow: 'flower-yellow.png',
};

/** Returns an SVG element with one path per colour and one rectangle per horizontal run of pixels. */
async function traceSprite(fileName: string): Promise<string> {
  const image = sharp(path.join(__dirname, 'sprites', fileName));
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const getColor = (x: number, y: number): string | null => {
    const offset = (y * info.width + x) * CHANNEL_COUNT;
    return x < info.width && data[offset + 3] ? data.toString('hex', offset, offset + 3) : null;
  };

  const pathsByColor = new Map<string, string>();
  for (let y = 0; y < info.height; y += 1) {
    let startX = 0;
    for (let x = 1; x <= info.width; x += 1) {
      const color = getColor(startX, y);
      if (color === getColor(x, y)) {
        continue;
      }
      if (color) {
        pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M${startX} ${y}H${x}v1H${startX}z`);
      }
      startX = x;
    }
  }
  const paths = Array.from(pathsByColor, ([color, commands]) => `<path fill='#${color}' d='${commands}'/>`);
  return `<svg class='sprite' viewBox='0 0 ${info.width} ${info.height}'>${paths.join('')}</svg>`;
}

async function generateVectorSprites(): Promise<void> {
  const sprites: Record<string, string> = {};
  for (const [name, fileName] of Object.entries(FILE_NAMES)) {
    sprites[name] = await traceSprite(fileName);
  }
  await writeFile(OUTPUT_PATH, `${JSON.stringify(sprites, null, 2)}\n`);
}

void generateVectorSprites();
