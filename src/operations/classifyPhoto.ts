import type { Suggestion } from '../../types/models';
import type { NormalizedRect } from '../../types/services';
import type { AppRuntime } from './runtime';

/** Classifies a stored photo, or only `region` of it. A failure gives no suggestions, so that saving can continue. */
export function classifyPhoto(
  runtime: AppRuntime,
  photoPath: string,
  region?: NormalizedRect,
): Promise<Suggestion[]> {
  const { classifier, fileSystem } = runtime.services;
  return classifier.classify(fileSystem.getDocumentUri(photoPath), region).catch(() => []);
}
