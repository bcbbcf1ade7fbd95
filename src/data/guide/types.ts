import type { InsectGroupKey } from '../../../types/models';

/** The width of every guide sprite, in art pixels. */
export const SPRITE_GRID_SIZE = 32;

export type GuideTopicKey = InsectGroupKey | 'beeOrHoverfly' | 'framing' | 'safety';

export interface GuideTopic {
  key: GuideTopicKey;
  title: string;
  summary: string;
  sprite: number;
}

/** A position in a sprite, in art pixels from its top left corner. */
export interface SpritePoint {
  x: number;
  y: number;
}

export interface GuideNote {
  title: string;
  text: string;
}

export interface IllustratedNote extends GuideNote {
  sprite: number;
}

/** A note about the body part at its point. The marker is drawn on the nearer side of the sprite. */
export interface Callout extends GuideNote, SpritePoint {}

export interface GroupGuide {
  callouts: readonly Callout[];
  /** Each `title` is a name in the dictionary. */
  members: readonly IllustratedNote[];
  tip: string;
  relatedTopicKeys: readonly GuideTopicKey[];
}

/** `x`, `y` and `size` are percentages of the scene's height; `x` is the offset of the centre from the scene's. */
export interface SceneLayer {
  sprite: number;
  x: number;
  /** The top edge. */
  y: number;
  /** The width. */
  size: number;
  /** Set for a 32 × 48 flower sprite. */
  isTall?: boolean;
}
