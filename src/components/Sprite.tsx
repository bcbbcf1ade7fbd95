import type { ReactElement } from 'react';
import { Image } from 'react-native';

interface SpriteProps {
  /** A value of SPRITES or GROUP_SPRITES. */
  source: number;
  /** The width in points, and the height unless `height` is given. */
  size: number;
  height?: number;
}

/** Decorative pixel art. The text beside it carries the meaning. */
export function Sprite({ source, size, height = size }: SpriteProps): ReactElement {
  return <Image source={source} style={{ width: size, height }} fadeDuration={0} aria-hidden />;
}
