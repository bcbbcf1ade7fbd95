import { createPredictor, INPUT_BYTE_LENGTH } from '../../../src/classifier/model';
import { createOutputs, createProbabilities } from './syntheticScene';

const INPUT = new Uint8Array(INPUT_BYTE_LENGTH);

function setUp(run = async () => createOutputs({ diptera: 1 })) {
  const loadModel = jest.fn(async () => ({ run }));
  return { loadModel, predict: createPredictor(loadModel) };
}

test('predict parses a cell as presence, centre and size', async () => {
  const { predict } = setUp(async () => createOutputs({ diptera: 1 }, [0.5, 10, 20, 30]));

  const { detections } = await predict(INPUT);

  expect(detections[0]).toEqual({ presence: 0.5, centerX: 10, centerY: 20, size: 30 });
});

test('predict rejects an input of the wrong length', async () => {
  await expect(setUp().predict(new Uint8Array(10))).rejects.toThrow('is 10, expected 150528');
});

test('predict rejects outputs in the wrong order', async () => {
  const { predict } = setUp(async () => createOutputs({ diptera: 1 }).reverse());

  await expect(predict(INPUT)).rejects.toThrow('output 1 has 7 values, expected 784');
});

test('predict loads the model once for concurrent calls', async () => {
  const { predict, loadModel } = setUp();

  await Promise.all([predict(INPUT), predict(INPUT)]);

  expect(loadModel).toHaveBeenCalledTimes(1);
});

test('predict loads the model again after a failed load', async () => {
  const { predict, loadModel } = setUp();
  loadModel.mockRejectedValueOnce(new Error('load failed'));
  await expect(predict(INPUT)).rejects.toThrow('load failed');

  expect((await predict(INPUT)).probabilities).toEqual(createProbabilities({ diptera: 1 }));
});

test('concurrent calls get their own results from a runner that reuses its output buffers', async () => {
  const outputs = createOutputs({});
  const labels = ['diptera', 'coleoptera'];
  const { predict } = setUp(async () => {
    new Float32Array(outputs[0]).set(createProbabilities({ [labels.shift()]: 1 }));
    await new Promise(setImmediate);
    return outputs;
  });

  const predictions = await Promise.all([predict(INPUT), predict(INPUT)]);

  expect(predictions.map(({ probabilities }) => probabilities)).toEqual([
    createProbabilities({ diptera: 1 }),
    createProbabilities({ coleoptera: 1 }),
  ]);
});
