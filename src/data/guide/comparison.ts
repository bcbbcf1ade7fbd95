import type { SpritePoint } from './types';

export interface ComparedPart extends SpritePoint {
  text: string;
}

export interface Comparison {
  title: string;
  bee: ComparedPart;
  hoverfly: ComparedPart;
}

/** Each point is the centre of a close-up of the bee or hoverfly sprite. */
export const COMPARISONS: readonly Comparison[] = [
  {
    title: 'しょっかく',
    bee: { x: 16, y: 5, text: '長くて目立つ' },
    hoverfly: { x: 16, y: 5, text: 'とても短い' },
  },
  {
    title: '目',
    bee: { x: 16, y: 10, text: 'はなれている' },
    hoverfly: { x: 16, y: 7, text: 'とても大きい' },
  },
  {
    title: 'はね',
    bee: { x: 25, y: 16, text: 'ぜんぶで4まい' },
    hoverfly: { x: 25, y: 16, text: 'ぜんぶで2まい' },
  },
  {
    title: 'はり',
    bee: { x: 16, y: 27, text: 'メスにはある' },
    hoverfly: { x: 16, y: 27, text: 'ない（ささない）' },
  },
];
