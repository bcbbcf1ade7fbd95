import type { InsectGroupKey } from '../../types/models';

const FLOWER_COLORS = ['pink', 'purple', 'white', 'yellow'] as const;

export type FlowerColor = (typeof FLOWER_COLORS)[number];

/** The colour selects the sprite in a sample photo. */
export const FLOWERS = {
  タンポポ: 'yellow',
  シロツメクサ: 'white',
  ハルジオン: 'pink',
  フランスギク: 'white',
  ミヤコワスレ: 'purple',
  ノアザミ: 'purple',
  アブラナ: 'yellow',
  ツツジ: 'pink',
  マリーゴールド: 'yellow',
  ラベンダー: 'purple',
} as const satisfies Record<string, FlowerColor>;

export const INSECTS = {
  セイヨウミツバチ: 'hymenoptera',
  ナミホシヒラタアブ: 'diptera',
  ベニシジミ: 'lepidoptera',
  ナナホシテントウ: 'coleoptera',
  コマルハナバチ: 'hymenoptera',
  ブチヒゲカメムシ: 'hemiptera',
  セグロアシナガバチ: 'hymenoptera',
  モンシロチョウ: 'lepidoptera',
  ナミアゲハ: 'lepidoptera',
  ナミハナアブ: 'diptera',
  コアオハナムグリ: 'coleoptera',
  ヤブキリ: 'other',
} as const satisfies Record<string, InsectGroupKey>;

export type FlowerName = keyof typeof FLOWERS;
export type InsectName = keyof typeof INSECTS;

/** Records of this pair show the real photo. */
export const BEE_PHOTO_SUBJECT = { flowerName: 'ミヤコワスレ', insectName: 'セイヨウミツバチ' } as const;

/** A name that is not in FLOWERS gets an arbitrary but stable colour. */
export function getFlowerColor(flowerName: string): FlowerColor {
  const knownFlower = Object.entries(FLOWERS).find(([name]) => flowerName.startsWith(name));
  return knownFlower?.[1] ?? getCyclicItem(FLOWER_COLORS, flowerName.length);
}

/** Returns the element at `index`, wrapping around the end of the non-empty `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
