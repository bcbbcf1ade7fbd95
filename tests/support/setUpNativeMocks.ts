import 'react-native-gesture-handler/jestSetup';

import { Platform } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// A phone-sized list with 80-point rows. flash-list's own jestSetup refers to an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// flash-list sets state one frame after its first layout, which would race with the end of act().
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
  const immediateFrame = { requestAnimationFrame: (callback: FrameRequestCallback) => callback(Date.now()) };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
    useUnmountAwareAnimationFrame: () => immediateFrame,
  };
});

// React Native's switch that ends each Animated animation at once; the toast would otherwise set state on every frame.
// It is read when Animated loads, so it precedes the import of Reanimated.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
jest.requireActual('react-native-reanimated').setUpTests();
