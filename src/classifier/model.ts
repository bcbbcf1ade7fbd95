import { Mutex } from 'async-mutex';

import metadata from '../../assets/models/insect-order.json';
import type { ModelRunner } from '../../types/services';

export const MODEL_VERSION = metadata.modelVersion;
export const MODEL_LABELS = metadata.labels;
export const INPUT_SIZE = 224;
export const CHANNEL_COUNT = 3;
export const INPUT_BYTE_LENGTH = INPUT_SIZE * INPUT_SIZE * CHANNEL_COUNT;

const CELL_COUNT = 14 * 14;
const VALUES_PER_CELL = 4;

/** A square in which the model expects an insect. */
export interface Detection {
  /** 0 to 1. */
  presence: number;
  centerX: number;
  centerY: number;
  size: number;
}

export interface Prediction {
  /** One value per entry of MODEL_LABELS. */
  probabilities: number[];
  /** One detection per cell of a 14 × 14 grid, in input pixels. */
  detections: Detection[];
}

/** Runs the model on INPUT_SIZE × INPUT_SIZE RGB pixels. */
export type Predict = (input: Uint8Array<ArrayBuffer>) => Promise<Prediction>;

function copyOutput(outputs: ArrayBuffer[], index: number, expectedLength: number): number[] {
  const values = Array.from(new Float32Array(outputs[index] ?? new ArrayBuffer(0)));
  if (values.length !== expectedLength) {
    throw new RangeError(`output ${index} has ${values.length} values, expected ${expectedLength}`);
  }
  return values;
}

function parseOutputs(outputs: ArrayBuffer[]): Prediction {
  const cells = copyOutput(outputs, 1, CELL_COUNT * VALUES_PER_CELL);
  const detections = Array.from({ length: CELL_COUNT }, (_, cellIndex) => {
    const offset = cellIndex * VALUES_PER_CELL;
    const [presence = 0, centerX = 0, centerY = 0, size = 0] = cells.slice(offset, offset + VALUES_PER_CELL);
    return { presence, centerX, centerY, size };
  });
  return { probabilities: copyOutput(outputs, 0, MODEL_LABELS.length), detections };
}

/**
 * Returns a function that loads the model on its first call, and again after a failed load. It checks the input
 * length, serialises runs and copies the outputs, because the native runner does none of these.
 */
export function createPredictor(loadModel: () => Promise<ModelRunner>): Predict {
  const mutex = new Mutex();
  let runner: ModelRunner | undefined;

  return async (input) => {
    if (input.buffer.byteLength !== INPUT_BYTE_LENGTH) {
      throw new RangeError(
        `input.buffer.byteLength is ${input.buffer.byteLength}, expected ${INPUT_BYTE_LENGTH}`,
      );
    }
    return mutex.runExclusive(async () => {
      runner ??= await loadModel();
      return parseOutputs(await runner.run(input.buffer));
    });
  };
}
