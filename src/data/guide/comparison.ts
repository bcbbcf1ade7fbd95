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
    bee: { x: 16, y: 3, text: '長くて、よく目立つ' },
    hoverfly: { x: 16, y: 3, text: '短くて、目立たない' },
  },
  {
    title: '目',
    bee: { x: 16, y: 10, text: '左右にはなれている' },
    hoverfly: { x: 16, y: 7, text: '大きくて、頭のほとんどが目' },
  },
  {
    title: 'はね',
    bee: { x: 25, y: 16, text: '左右で4まい。重なって見えることも' },
    hoverfly: { x: 25, y: 16, text: '左右で2まい' },
  },
  {
    title: 'はり',
    bee: { x: 16, y: 27, text: 'メスにはある。さわらないでね' },
    hoverfly: { x: 16, y: 27, text: 'ないので、ささない' },
  },
];
