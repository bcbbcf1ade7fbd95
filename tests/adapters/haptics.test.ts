import { impactAsync, notificationAsync } from 'expo-haptics';

import { playHaptic } from '../../services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each([
  ['tap', impactAsync, 'light'],
  ['success', notificationAsync, 'success'],
  ['error', notificationAsync, 'error'],
])('plays %s', (kind, nativeFunction, expectedStyle) => {
  playHaptic(kind);

  expect(nativeFunction).toHaveBeenLastCalledWith(expectedStyle);
});

test('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics is not available'));
  const handleRejection = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  playHaptic('tap');

  expect(handleRejection).toHaveBeenCalled();
});
