export * from './captureScreen';
export * from './preview';
export * from './test';
