import type { Rect, Size } from '../../types/services';
import { INPUT_SIZE, type Detection, type Predict } from './model';
import { extractTile, flipVertically, type Pixels } from './pixels';
import {
  containsCenter,
  getCloseUpRect,
  getTileOffsets,
  scaleSize,
  selectDistinctDetections,
} from './regions';
import { averageProbabilities, getInsectProbability } from './suggestions';

/** Limited by the time that JavaScript needs to decode the pixels. */
const DETAILED_SCAN_PIXEL_COUNT = 416 * 416;
const MAX_CANDIDATE_COUNT = 2;
/** The search stops at the first close-up that reaches this probability. */
const CERTAIN_INSECT_PROBABILITY = 0.95;

export interface SearchContext {
  imageSize: Size;
  readPixels(crop: Rect, size: Size): Promise<Pixels>;
  predict: Predict;
}

/** Runs the model on tiles of `area` resized by `scale`, and returns the detections in image pixels. */
async function scanArea(context: SearchContext, area: Rect, scale: number): Promise<Detection[]> {
  const pixels = await context.readPixels(area, scaleSize(area, scale));
  const detections: Detection[] = [];
  for (const y of getTileOffsets(pixels.height)) {
    for (const x of getTileOffsets(pixels.width)) {
      const prediction = await context.predict(extractTile(pixels, x, y));
      detections.push(
        ...prediction.detections.map(({ presence, centerX, centerY, size }) => ({
          presence,
          centerX: area.x + (x + centerX) / scale,
          centerY: area.y + (y + centerY) / scale,
          size: size / scale,
        })),
      );
    }
  }
  return detections.filter((detection) => containsCenter(area, detection));
}

async function classifyCloseUp(context: SearchContext, detection: Detection): Promise<number[]> {
  const crop = getCloseUpRect(detection, context.imageSize);
  const tile = extractTile(await context.readPixels(crop, { width: INPUT_SIZE, height: INPUT_SIZE }), 0, 0);
  const predictions = [await context.predict(tile), await context.predict(flipVertically(tile))];
  return averageProbabilities(predictions.map((prediction) => prediction.probabilities));
}

/**
 * Returns the label probabilities of the most probable insect in `area`. The first scan fits the area into one
 * tile; the second magnifies it to find a small insect.
 */
export async function findInsect(context: SearchContext, area: Rect): Promise<number[]> {
  const scans = [
    { scale: INPUT_SIZE / Math.max(area.width, area.height), candidateCount: 1 },
    {
      scale: Math.sqrt(DETAILED_SCAN_PIXEL_COUNT / (area.width * area.height)),
      candidateCount: MAX_CANDIDATE_COUNT,
    },
  ];
  let best: number[] = [];
  for (const { scale, candidateCount } of scans) {
    for (const detection of selectDistinctDetections(await scanArea(context, area, scale), candidateCount)) {
      const probabilities = await classifyCloseUp(context, detection);
      if (getInsectProbability(probabilities) > getInsectProbability(best)) {
        best = probabilities;
      }
      if (getInsectProbability(best) >= CERTAIN_INSECT_PROBABILITY) {
        return best;
      }
    }
  }
  return best;
}
