import { loadAndCompile, Tensor } from '@litertjs/core';

import { CHANNEL_COUNT, INPUT_SIZE } from '../../src/classifier/model';
import type { ModelRunner } from '../../types/services';

const INPUT_SHAPE = [1, INPUT_SIZE, INPUT_SIZE, CHANNEL_COUNT];

/** Compiles the model at a URL or in a byte array. `loadLiteRt` must have completed. */
export async function createLiteRtRunner(source: string | Uint8Array): Promise<ModelRunner> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  return {
    async run(input) {
      const inputTensor = new Tensor(new Uint8Array(input), INPUT_SHAPE);
      const outputTensors = await model.run(inputTensor).finally(() => inputTensor.delete());
      const outputs = outputTensors.map((tensor) => Float32Array.from(tensor.toTypedArray()).buffer);
      outputTensors.forEach((tensor) => tensor.delete());
      return outputs;
    },
  };
}
