export const NETWORK_STRINGS = {
  title: '花と虫のつながり',
  plants: '花',
  insects: '虫',
  widthLegend: '太さ＝きた回数',
  radiusLegend: '大きさ＝記録の数',
  unknownGroup: 'なかま未定',
  formatVisitCount: (count: number): string => `${count}回`,
} as const;
