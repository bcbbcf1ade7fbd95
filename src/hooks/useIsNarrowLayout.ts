import { useWindowDimensions } from 'react-native';

/** In points at a font scale of 1. */
const NARROW_WIDTH = 375;

/** Returns true when a small window or large text leaves little room beside a picture. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
