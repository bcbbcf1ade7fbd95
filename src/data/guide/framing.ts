import { GROUP_SPRITES, SPRITES } from '../sprites';
import { GUIDE_SPRITES } from './guideSprites';
import type { GuideNote, SceneLayer } from './types';

export interface FramingExample extends GuideNote {
  layers: readonly SceneLayer[];
  isBlurred?: boolean;
}

const BEE = GROUP_SPRITES.hymenoptera;

const CLOSE_UP_LAYERS: readonly SceneLayer[] = [
  { sprite: SPRITES.flowerPink, x: 0, y: 44, size: 70, isTall: true },
  { sprite: BEE, x: 0, y: 14, size: 56 },
];

export const GOOD_EXAMPLES: readonly FramingExample[] = [
  { title: '虫を大きく', text: 'ズームを使って、まん中に大きく入れよう。', layers: CLOSE_UP_LAYERS },
  {
    title: '花もいっしょに',
    text: '花や葉がうつると、あとで名前を調べられるよ。',
    layers: [
      { sprite: SPRITES.flowerYellow, x: 18, y: 32, size: 48, isTall: true },
      { sprite: GUIDE_SPRITES.swallowtail, x: -12, y: 16, size: 52 },
    ],
  },
];

export const BAD_EXAMPLES: readonly FramingExample[] = [
  {
    title: '小さすぎる',
    text: 'ズームで大きくしよう。',
    layers: [
      { sprite: SPRITES.flowerYellow, x: -28, y: 62, size: 16, isTall: true },
      { sprite: SPRITES.flowerPink, x: 0, y: 56, size: 16, isTall: true },
      { sprite: SPRITES.flowerWhite, x: 26, y: 64, size: 16, isTall: true },
      { sprite: BEE, x: 4, y: 48, size: 11 },
    ],
  },
  {
    title: 'ぼやけている',
    text: '少しはなれて、両手でしっかり持とう。',
    layers: CLOSE_UP_LAYERS,
    isBlurred: true,
  },
  {
    title: 'はみ出している',
    text: '体ぜんぶを、わくに入れよう。',
    layers: [
      { sprite: SPRITES.flowerPurple, x: -4, y: 36, size: 56, isTall: true },
      { sprite: BEE, x: 48, y: 4, size: 56 },
    ],
  },
  {
    title: 'かくれている',
    text: '出てくるまで待つか、向きをかえよう。',
    layers: [
      { sprite: BEE, x: 14, y: 14, size: 50 },
      { sprite: SPRITES.flowerWhite, x: 0, y: 20, size: 70, isTall: true },
    ],
  },
];
