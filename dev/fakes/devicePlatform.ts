/** The OS whose result shapes and failures a fake reproduces. */
export type DevicePlatform = 'ios' | 'android';
