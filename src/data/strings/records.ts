export const RECORD_LIST_STRINGS = {
  sortByTime: '時間順',
  sortByFlower: '花ごと',
  search: '記録をさがす',
  closeSearch: 'さがすのをやめる',
  searchPlaceholder: '花・虫・メモ・記録した人',
  unidentifiedInsect: '名前はまだ不明',
  unidentifiedFlower: '花の名前はまだ不明',
  emptyBubble: '花に虫がきたら、\n写真をとってみよう！',
  emptyTitle: '記録はまだありません',
  addFromCamera: '写真をとる',
  addFromLibrary: 'アルバムからえらぶ',
  noMatchTitle: 'あてはまる記録はありません',
  noMatchMessage: 'ことばや条件をかえてみてください。',
  allCompleteTitle: '名前がぜんぶそろいました',
  formatIncomplete: (count: number): string => `名前まだ ${count}`,
  formatDay: (date: string, weekday: string): string => `${date}（${weekday}）`,
} as const;

export const TOOLBAR_STRINGS = {
  library: 'アルバム',
  network: 'つながり',
  camera: 'とる',
  summary: 'まとめ',
  export: '書き出す',
} as const;

export const SELECTION_STRINGS = {
  start: '記録をえらぶ',
  startDescription: 'まとめてなおす・うつす・削除',
  stop: 'えらぶのをやめる',
  selectAll: 'すべて',
  edit: 'なおす',
  move: 'うつす',
  delete: '削除',
  fieldPickerTitle: 'どれをなおしますか？',
  nameDialogTitle: 'まとめて名前を入れる',
  changeConfirm: 'かえる',
  changeMessage: 'いまの内容は、おきかわります。',
  formatTitle: (count: number): string => (count === 0 ? '記録をえらぶ' : `${count}件をえらんだ`),
  formatChangeTitle: (count: number, fieldLabel: string, value: string): string =>
    `${count}件の${fieldLabel}を\n${value === '' ? '消しますか' : `「${value}」にしますか`}？`,
  formatChanged: (count: number): string => `${count}件をなおしました`,
  formatMoveTitle: (count: number, surveyName: string): string =>
    `${count}件を「${surveyName}」に\nうつしますか？`,
  formatMoved: (count: number): string => `${count}件をうつしました`,
  formatDeleteTitle: (count: number): string => `${count}件の記録を削除しますか？`,
  deleteMessage: 'えらんだ記録と写真が消えます。\nもとにはもどせません。',
  formatDeleted: (count: number): string => `${count}件を削除しました`,
} as const;

export const NAME_MANAGER_STRINGS = {
  title: '名前をなおす',
  introduction: '名前をおすと、記録をまとめてなおせます。',
  emptyBubble: 'なんの花かな？\nなんの虫かな？',
  emptyMessage: '記録に名前を入れると、\nここにならびます。',
  emptyTitle: '名前はまだありません',
  renameConfirm: 'なおす',
  nameRequired: '名前を入れてください',
  mergeConfirm: 'まとめる',
  formatVariants: (variants: readonly { name: string; recordCount: number }[]): string =>
    `書き方：${variants.map(({ name, recordCount }) => `${name} ${recordCount}件`).join('、')}`,
  formatRenameTitle: (name: string, count: number): string => `「${name}」${count}件の\n名前をなおす`,
  formatMergeTitle: (targetName: string): string => `「${targetName}」に\nまとめますか？`,
  formatMergeMessage: (name: string, count: number, targetName: string, targetCount: number): string =>
    `「${name}」の${count}件が「${targetName}」になり、あわせて${count + targetCount}件になります。\nもとにはもどせません。`,
  formatRenamed: (name: string): string => `「${name}」になおしました`,
} as const;
