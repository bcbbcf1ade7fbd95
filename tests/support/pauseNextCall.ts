import { act } from '@testing-library/react-native';

/** Makes the next call of an asynchronous method wait. Returns the function that lets it continue. */
export function pauseNextCall(object, methodName) {
  const method = object[methodName];
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  jest
    .spyOn(object, methodName)
    .mockImplementationOnce((...parameters) => paused.then(() => method(...parameters)));
  return () => act(async () => resume());
}
