import { CLASSIFIER_LABELS } from '../classifierLabels';
import { GROUP_SPRITES, SPRITES } from '../sprites';
import { GUIDE_SPRITES } from './guideSprites';
import type { GuideTopic } from './types';

export const GROUP_TOPICS: readonly GuideTopic[] = CLASSIFIER_LABELS.map(
  ({ key, displayName, description }) => ({
    key,
    title: displayName,
    summary: description,
    sprite: GROUP_SPRITES[key],
  }),
);

export const ADVICE_TOPICS: readonly GuideTopic[] = [
  {
    key: 'safety',
    title: 'ハチに気をつけよう',
    summary: '出かける前に読んでね',
    sprite: GUIDE_SPRITES.hornet,
  },
  { key: 'framing', title: '写真のとり方', summary: 'よい写真と、おしい写真', sprite: SPRITES.iconFlower },
  {
    key: 'beeOrHoverfly',
    title: 'ハチ？ アブ？',
    summary: 'そっくりな虫の見わけ方',
    sprite: GUIDE_SPRITES.hoverfly,
  },
];

/** In reading order. */
export const GUIDE_TOPICS = [...GROUP_TOPICS, ...ADVICE_TOPICS];
