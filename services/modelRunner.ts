import { TurboModuleRegistry } from 'react-native';

import type { ModelRunner } from '../types/services';

/** Imports the runtime on first use, because the import creates native objects. */
export async function loadModel(): Promise<ModelRunner> {
  // Metro reports an import that throws as a fatal error instead of rejecting, so this case is checked first.
  if (!TurboModuleRegistry.get('NitroModules')) {
    throw new Error('native module NitroModules is missing from this build');
  }
  const { loadTfliteModel } = await import('./tfliteModel');
  return loadTfliteModel();
}
