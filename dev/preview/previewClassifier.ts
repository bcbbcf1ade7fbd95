import { LogBox } from 'react-native';

import { createClassifier } from '../../src/classifier/createClassifier';
import type { Classifier, FileSystem, ImageProcessor, ModelRunner } from '../../types/services';
import { createFakeClassifier } from '../fakes/fakeClassifier';
import { loadLiteRtModel } from './liteRtModel';
import { getPreviewParameters } from './previewParameters';

// LiteRT writes its startup notes with console.error, which would open the development error overlay.
LogBox.ignoreLogs([/^(INFO|WARNING): /]);

/** Returns the classifier that the `model` parameter selects. */
export function createPreviewClassifier(imageProcessor: ImageProcessor, fileSystem: FileSystem): Classifier {
  const { model } = getPreviewParameters();
  if (model === 'fixed') {
    return createFakeClassifier();
  }

  let runner: Promise<ModelRunner> | undefined;
  function loadModel(): Promise<ModelRunner> {
    runner ??=
      model === 'failure' ? Promise.reject(new Error('the model parameter is failure')) : loadLiteRtModel();
    return runner;
  }

  const classifier = createClassifier({ loadModel, imageProcessor, fileSystem });
  return {
    async classify(uri, region) {
      // Unlike a phone, a browser must first compile the runtime, so the timeout starts after that.
      await Promise.allSettled([loadModel()]);
      return classifier.classify(uri, region);
    },
  };
}
