import { GROUP_SPRITES, SPRITES } from '../sprites';
import { GUIDE_SPRITES } from './guideSprites';
import type { SceneLayer } from './types';

export const INDEX_SCENE: readonly SceneLayer[] = [
  { sprite: SPRITES.flowerPurple, x: -190, y: 44, size: 40, isTall: true },
  { sprite: SPRITES.flowerPink, x: -80, y: 42, size: 40, isTall: true },
  { sprite: SPRITES.flowerWhite, x: 0, y: 52, size: 40, isTall: true },
  { sprite: SPRITES.flowerYellow, x: 80, y: 42, size: 40, isTall: true },
  { sprite: SPRITES.flowerPink, x: 190, y: 46, size: 40, isTall: true },
  { sprite: GUIDE_SPRITES.hawkmoth, x: -160, y: 14, size: 32 },
  { sprite: GUIDE_SPRITES.whiteButterfly, x: -62, y: 8, size: 32 },
  { sprite: GROUP_SPRITES.hymenoptera, x: 0, y: 8, size: 40 },
  { sprite: GUIDE_SPRITES.hoverfly, x: 60, y: 9, size: 32 },
  { sprite: GUIDE_SPRITES.swallowtail, x: 160, y: 12, size: 32 },
  { sprite: GROUP_SPRITES.coleoptera, x: -40, y: 68, size: 26 },
  { sprite: GUIDE_SPRITES.ant, x: 40, y: 68, size: 26 },
];

export const SAFETY_SCENE: readonly SceneLayer[] = [
  { sprite: GUIDE_SPRITES.nest, x: -44, y: -3, size: 64 },
  { sprite: GUIDE_SPRITES.hornet, x: 38, y: 14, size: 64 },
  { sprite: GUIDE_SPRITES.hornet, x: -92, y: 36, size: 24 },
  { sprite: GUIDE_SPRITES.hornet, x: 96, y: 8, size: 24 },
];
