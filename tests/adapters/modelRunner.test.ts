import { TurboModuleRegistry } from 'react-native';

import { loadModel } from '../../services/modelRunner';

// The real library throws on import here, so this file would fail to load if the adapter imported it eagerly.
test('rejects, without importing the runtime, in a build that lacks the native module', async () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);

  await expect(loadModel()).rejects.toThrow('NitroModules is missing');
});
