import sharp from 'sharp';

import { CHANNEL_COUNT, INPUT_SIZE, MODEL_LABELS } from '../../../src/classifier/model';

const CELL_COUNT = 14 * 14;
const LABELS_BY_CHANNEL = { 0: 'hymenoptera', 2: 'diptera' };
const MIN_DETECTABLE_SIZE = 8;
const MIN_IDENTIFIABLE_SIZE = 48;

export function createProbabilities(probabilitiesByLabel) {
  return MODEL_LABELS.map((label) => probabilitiesByLabel[label] ?? 0);
}

/** Returns the model's two outputs, with `detection` in the first cell and an empty detection in the others. */
export function createOutputs(probabilitiesByLabel, detection = [0, 100, 100, 50]) {
  const cells = Array.from({ length: CELL_COUNT }, (_, index) =>
    index === 0 ? detection : [0, 100, 100, 50],
  );
  return [
    new Float32Array(createProbabilities(probabilitiesByLabel)).buffer,
    new Float32Array(cells.flat()).buffer,
  ];
}

/** Returns a black PNG with `insects`, which are squares: red for a bee and blue for a fly. */
export function createScene({ width = 2000, height = 1500, insects = [] } = {}) {
  const createSquare = ({ colour, size }) => ({
    create: { width: size, height: size, channels: 3, background: colour },
  });
  return sharp({ create: { width, height, channels: 3, background: 'black' } })
    .composite(insects.map((insect) => ({ input: createSquare(insect), left: insect.x, top: insect.y })))
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function findSquare(pixels, channel) {
  let [count, totalX, totalY] = [0, 0, 0];
  for (let index = 0; index < INPUT_SIZE ** 2; index += 1) {
    if (pixels[index * CHANNEL_COUNT + channel] > 160) {
      count += 1;
      totalX += index % INPUT_SIZE;
      totalY += Math.floor(index / INPUT_SIZE);
    }
  }
  return { label: LABELS_BY_CHANNEL[channel], x: totalX / count, y: totalY / count, size: Math.sqrt(count) };
}

/** Like the real model, locates the largest square unless it is tiny, and identifies it only in a close-up. */
export async function runSyntheticModel(input) {
  const squares = Object.keys(LABELS_BY_CHANNEL).map((key) => findSquare(new Uint8Array(input), Number(key)));
  const [{ label, x, y, size }] = squares.sort((a, b) => b.size - a.size);
  if (size < MIN_DETECTABLE_SIZE) {
    return createOutputs({ none: 1 });
  }
  return createOutputs({ [size >= MIN_IDENTIFIABLE_SIZE ? label : 'none']: 1 }, [1, x, y, size]);
}
