import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepScreenAwake } from '../../services/keepAwake';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'lock-1' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('the returned function releases the wake lock that was acquired', () => {
  const releaseWakeLock = keepScreenAwake();

  releaseWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('lock-1');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('lock-1');
});
