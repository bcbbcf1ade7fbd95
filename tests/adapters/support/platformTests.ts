import { Platform } from 'react-native';

/** Defines the tests of `defineTests` only under the Jest preset of `platform`. */
export function describeOn(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) {
    describe(platform, defineTests);
  }
}

/** An error as an Expo native module rejects with it. */
export function createCodedError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
