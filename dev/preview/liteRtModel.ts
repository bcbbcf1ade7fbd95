import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { Asset } from 'expo-asset';

import MODEL_ASSET_ID from '../../assets/models/insect-order.tflite';
import type { ModelRunner } from '../../types/services';
import { createLiteRtRunner } from './liteRtRunner';

// startPreview.js copies the WebAssembly runtime to public/litert/.
const RUNTIME_DIRECTORY_URL = '/litert/';

export async function loadLiteRtModel(): Promise<ModelRunner> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(RUNTIME_DIRECTORY_URL));
  return createLiteRtRunner(Asset.fromModule(MODEL_ASSET_ID).uri);
}
