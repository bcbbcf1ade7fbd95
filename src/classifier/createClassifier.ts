import type { Suggestion } from '../../types/models';
import type { Classifier, ImageProcessor, ModelRunner, NormalizedRect } from '../../types/services';
import { findInsect, type SearchContext } from './findInsect';
import { createPredictor } from './model';
import { readPixels, type TemporaryFiles } from './pixels';
import { toPixelRect } from './regions';
import { selectSuggestions } from './suggestions';

export const CLASSIFICATION_TIMEOUT_MS = 5000;

const WHOLE_PHOTO: NormalizedRect = { x: 0, y: 0, width: 1, height: 1 };

export interface ClassifierDependencies {
  loadModel(): Promise<ModelRunner>;
  imageProcessor: ImageProcessor;
  fileSystem: TemporaryFiles;
}

/** Returns a classifier that gives an empty list after any failure or after CLASSIFICATION_TIMEOUT_MS. */
export function createClassifier({
  loadModel,
  imageProcessor,
  fileSystem,
}: ClassifierDependencies): Classifier {
  const predict = createPredictor(loadModel);

  async function classifyRegion(
    uri: string,
    region: NormalizedRect,
    timeout: AbortSignal,
  ): Promise<Suggestion[]> {
    const image = await imageProcessor.open(uri);
    const context: SearchContext = {
      imageSize: image,
      readPixels: (crop, size) => readPixels(image, crop, size, fileSystem),
      async predict(input) {
        if (timeout.aborted) {
          throw new Error(`classification exceeded ${CLASSIFICATION_TIMEOUT_MS} ms`);
        }
        return predict(input);
      },
    };
    try {
      return selectSuggestions(await findInsect(context, toPixelRect(region, image)));
    } finally {
      image.release();
    }
  }

  return {
    classify: (uri, region = WHOLE_PHOTO) =>
      new Promise((resolve) => {
        const timeout = new AbortController();
        const timer = setTimeout(() => {
          timeout.abort();
          resolve([]);
        }, CLASSIFICATION_TIMEOUT_MS);
        classifyRegion(uri, region, timeout.signal)
          .then(resolve, () => resolve([]))
          .finally(() => clearTimeout(timer));
      }),
  };
}
