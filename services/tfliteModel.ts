import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import MODEL_ASSET_ID from '../assets/models/insect-order.tflite';
import type { ModelRunner } from '../types/services';

export async function loadTfliteModel(): Promise<ModelRunner> {
  // An Android release build cannot load the model by asset id. This copies the embedded resource to a file.
  const { localUri } = await Asset.fromModule(MODEL_ASSET_ID).downloadAsync();
  if (!localUri) {
    throw new Error('localUri of the model asset is null after downloadAsync');
  }
  // An empty list of delegates selects the CPU.
  const model = await loadTensorflowModel({ url: localUri }, []);
  return { run: (input) => model.run([input]) };
}
