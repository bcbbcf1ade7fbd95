import { CLASSIFICATION_TIMEOUT_MS, createClassifier } from '../../../src/classifier/createClassifier';
import { MODEL_VERSION } from '../../../src/classifier/model';
import { createSharpImages } from '../../evaluation/sharpImages';
import { createOutputs, createScene, runSyntheticModel } from './syntheticScene';

const PHOTO_URI = 'memory://photo';
const LARGE_BEE = { colour: 'red', x: 200, y: 300, size: 600 };
const SMALL_FLY = { colour: 'blue', x: 1800, y: 1300, size: 50 };

async function setUp(scene = { insects: [LARGE_BEE] }) {
  const { files, imageProcessor, fileSystem } = createSharpImages();
  files.set(PHOTO_URI, await createScene(scene));
  const run = jest.fn(runSyntheticModel);
  const loadModel = jest.fn(async () => ({ run }));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const open = async (uri) => ({ ...(await imageProcessor.open(uri)), release: () => release(true) });
  const classifier = createClassifier({ loadModel, imageProcessor: { open }, fileSystem });
  const classifyLabels = async (region) =>
    (await classifier.classify(PHOTO_URI, region)).map(({ label }) => label);
  return { classifier, classifyLabels, files, fileSystem, run, loadModel, released };
}

/** Makes the next run of the model hang. Resolves, once it has started, with a function that completes it. */
function suspendNextRun(run) {
  return new Promise((onStart) => {
    run.mockImplementationOnce(
      () => new Promise((resolve) => onStart(() => resolve(createOutputs({ none: 1 })))),
    );
  });
}

// Only the timeout is faked, so that a slow machine cannot trigger it.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('search', () => {
  test('suggests the group of a large insect', async () => {
    const { classifier } = await setUp();

    expect(await classifier.classify(PHOTO_URI)).toEqual([
      { rank: 1, label: 'hymenoptera', confidence: 1, modelVersion: MODEL_VERSION },
    ]);
  });

  test('finds a small insect in the corner of the photo', async () => {
    const { classifyLabels } = await setUp({ insects: [SMALL_FLY] });

    expect(await classifyLabels()).toEqual(['diptera']);
  });

  test('needs fewer model runs for a large insect than for a small one', async () => {
    const large = await setUp({ insects: [LARGE_BEE] });
    const small = await setUp({ insects: [SMALL_FLY] });

    await large.classifyLabels();
    await small.classifyLabels();

    expect(large.run.mock.calls.length).toBeLessThan(small.run.mock.calls.length);
  });

  test('returns no suggestion for a photo without an insect', async () => {
    const { classifyLabels } = await setUp({ insects: [] });

    expect(await classifyLabels()).toEqual([]);
  });

  test('classifies the insect in a non-square region instead of a larger one outside it', async () => {
    const { classifyLabels } = await setUp({ insects: [LARGE_BEE, SMALL_FLY] });

    expect(await classifyLabels({ x: 0.8, y: 0.4, width: 0.2, height: 0.6 })).toEqual(['diptera']);
  });

  test.each([
    [2000, 120],
    [120, 2000],
    [100, 100],
  ])('classifies a photo of %i × %i pixels', async (width, height) => {
    const { classifyLabels } = await setUp({
      width,
      height,
      insects: [{ colour: 'red', x: 5, y: 5, size: 90 }],
    });

    expect(await classifyLabels()).toEqual(['hymenoptera']);
  });
});

describe('failures', () => {
  test('returns an empty list when the model fails to load', async () => {
    const { classifyLabels, loadModel } = await setUp();
    loadModel.mockRejectedValue(new Error('load failed'));

    expect(await classifyLabels()).toEqual([]);
  });

  test('returns an empty list when the photo is unreadable', async () => {
    const { classifyLabels, files } = await setUp();
    files.set(PHOTO_URI, Buffer.from('not an image'));

    expect(await classifyLabels()).toEqual([]);
  });

  test('returns an empty list after CLASSIFICATION_TIMEOUT_MS', async () => {
    const { classifyLabels, run } = await setUp();
    const runStarted = suspendNextRun(run);
    const labels = classifyLabels();
    await runStarted;

    jest.advanceTimersByTime(CLASSIFICATION_TIMEOUT_MS);

    expect(await labels).toEqual([]);
  });

  test('starts no model run after the timeout', async () => {
    const { classifyLabels, run, released } = await setUp();
    const runStarted = suspendNextRun(run);
    classifyLabels();
    const completeRun = await runStarted;

    jest.advanceTimersByTime(CLASSIFICATION_TIMEOUT_MS);
    completeRun();
    await released;

    expect(run).toHaveBeenCalledTimes(1);
  });
});

describe('cleanup', () => {
  test('deletes every temporary JPEG', async () => {
    const { classifyLabels, files } = await setUp({ insects: [SMALL_FLY] });

    await classifyLabels();

    expect([...files.keys()]).toEqual([PHOTO_URI]);
  });

  test('deletes a temporary JPEG that cannot be decoded', async () => {
    const { classifyLabels, files, fileSystem } = await setUp();
    jest.spyOn(fileSystem, 'readBytes').mockResolvedValue(new Uint8Array(10));

    await classifyLabels();

    expect([...files.keys()]).toEqual([PHOTO_URI]);
  });

  test('releases the image when the model throws', async () => {
    const { classifyLabels, run, released } = await setUp();
    run.mockRejectedValue(new Error('run failed'));

    await classifyLabels();

    expect(await released).toBe(true);
  });
});
