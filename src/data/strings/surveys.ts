export const SURVEY_STRINGS = {
  listTitle: 'わたしの調査',
  create: '調査をつくる',
  createTitle: 'あたらしい調査',
  createConfirm: 'つくる',
  nameLabel: '調査の名前',
  namePlaceholder: 'れい：みどり公園 5月',
  nameRequired: '調査の名前を入れてください',
  nameTaken: 'この名前はもう使われています。べつの名前にしてください',
  rename: '調査の名前をかえる',
  renameConfirm: 'かえる',
  manageNames: '花と虫の名前をなおす',
  delete: '調査を削除する',
  deleted: '調査を削除しました',
  emptyBubble: '花にくる虫を\nいっしょに調べよう！',
  emptyTitle: '調査はまだありません',
  emptyMessage: '場所や日にちごとに調査をつくって、\n写真で記録していきます。',
  openGuide: '虫のガイド',
  openSettings: '設定',
  importArchive: 'ファイルを読みこむ',
  pickerTitle: '調査をえらぶ',
  formatMenuLabel: (name: string): string => `「${name}」のメニュー`,
  formatActivity: (recordCount: number, lastDate: string | null): string =>
    lastDate === null
      ? `${recordCount}件・まだ記録がありません`
      : `${recordCount}件・さいごの記録 ${lastDate}`,
  formatDeleteTitle: (name: string): string => `「${name}」を\n削除しますか？`,
  formatDeleteMessage: (recordCount: number): string =>
    `${recordCount}件の記録と写真も消えます。\nもとにはもどせません。`,
  formatSceneLabel: (groupNames: string[]): string =>
    groupNames.length === 0 ? '花畑' : `花畑。記録した虫：${groupNames.join('、')}`,
} as const;
