import type { Suggestion } from '../../types/models';
import type { Classifier, NormalizedRect } from '../../types/services';

export const BEE_SUGGESTIONS: Suggestion[] = [
  { rank: 1, label: 'hymenoptera', confidence: 0.82, modelVersion: 'fake-1' },
  { rank: 2, label: 'diptera', confidence: 0.12, modelVersion: 'fake-1' },
];

export interface FakeClassifier extends Classifier {
  /** What `classify` returns, or the error with which it rejects. */
  result: Suggestion[] | Error;
  calls: { uri: string; region?: NormalizedRect }[];
}

export function createFakeClassifier(): FakeClassifier {
  const classifier: FakeClassifier = {
    result: BEE_SUGGESTIONS,
    calls: [],
    async classify(uri, region) {
      classifier.calls.push({ uri, region });
      if (classifier.result instanceof Error) {
        throw classifier.result;
      }
      return classifier.result;
    },
  };
  return classifier;
}
