import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { loadTfliteModel } from '../../services/tfliteModel';

jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('../../assets/models/insect-order.tflite', () => 1);

const MODEL_URI = 'file:///cache/ExponentAsset-0123.tflite';

beforeEach(() => {
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: MODEL_URI }) });
  jest
    .mocked(loadTensorflowModel)
    .mockReset()
    .mockResolvedValue({ run: async (inputs) => inputs });
});

test('loads the model from a file URL with no delegates', async () => {
  await loadTfliteModel();

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: MODEL_URI }, []);
});

test('passes the input as the only tensor and returns the outputs', async () => {
  const input = new ArrayBuffer(4);

  const outputs = await (await loadTfliteModel()).run(input);

  expect(outputs).toHaveLength(1);
  expect(outputs[0]).toBe(input);
});

test('rejects when the model cannot be copied', async () => {
  const error = new Error('Unable to download asset');
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: () => Promise.reject(error) });

  await expect(loadTfliteModel()).rejects.toBe(error);
});
