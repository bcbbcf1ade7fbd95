import type { DictionaryField } from '../dictionary/types';

export const NAME_PLACEHOLDERS: Record<DictionaryField, string> = {
  flowerName: 'れい：タンポポ',
  insectName: 'れい：ニホンミツバチ',
};

export const NAME_INPUT_STRINGS = {
  noCompletion: '候補にない名前も、そのまま使えます',
  formatClearLabel: (fieldLabel: string): string => `${fieldLabel}を消す`,
} as const;
