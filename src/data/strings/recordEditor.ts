import type { LocationSource } from '../../../types/models';

export const EDITOR_STRINGS = {
  newTitle: 'あたらしい記録',
  editTitle: '記録をなおす',
  saveAndContinue: '保存して次へ',
  saved: '保存しました',
  formatSavedTo: (surveyName: string): string => `「${surveyName}」に保存しました`,
  notFoundTitle: 'この記録は見つかりません',
  notFoundMessage: 'すでに削除されています。\n前の画面にもどってください。',
  openPhoto: '写真を大きく見る',
  missingPhotoMessage: '記録の内容は、このままなおせます。',
  suggestionNote: '候補です。自分でたしかめてね',
  noSuggestion: '候補なし',
  frameInsect: '虫をかこんでしらべる',
  formatSuggestion: (displayName: string, percent: number): string => `${displayName}・${percent}%`,
  groupPlaceholder: 'なかまをえらぶ',
  insectNameHint: 'あとからでもOK',
  formatGroupMismatch: (displayName: string): string => `この名前の虫は「${displayName}」です`,
  fixGroup: 'なかまをなおす',
  behaviourLabel: 'なにをしていた？',
  memoLabel: 'メモ',
  memoPlaceholder: '色や大きさ、気づいたことを書こう',
  timeLabel: '日時',
  timeNeeded: '写真をとった日時がわかりません',
  checkTime: 'たしかめる',
  surveyLabel: '調査',
  observerLabel: '記録した人',
  discardNewTitle: 'この記録をすてますか？',
  discardEditTitle: '変更をすてますか？',
  delete: 'この記録を削除',
  deleteTitle: 'この記録を削除しますか？',
  deleteMessage: 'この記録と写真が消えます。\nもとにはもどせません。',
  deleted: '削除しました',
} as const;

const LOCATION_SOURCE_LABELS: Record<Exclude<LocationSource, 'none'>, string> = {
  exif: '写真に入っていた位置',
  device: 'この端末ではかった位置',
  manual: '入力した位置',
};

function formatAccuracy(accuracyM: number | null): string {
  return accuracyM === null ? '' : `（誤差 約${Math.ceil(accuracyM)}m）`;
}

export const POSITION_STRINGS = {
  label: '場所',
  latitude: '緯度',
  longitude: '経度',
  placeholders: { latitudeText: 'れい：35.68', longitudeText: 'れい：139.76' },
  useCurrent: 'いまの位置をつかう',
  locating: '位置をしらべています…',
  notRecorded: '位置は記録されていません。入力もできます',
  invalidNumber: '35.68 のような数字で入力してください',
  formatRange: (limit: number): string => `-${limit}から${limit}までの数字にしてください`,
  formatDecimals: (decimalCount: number): string => `小数点のあとは${decimalCount}けたまでにしてください`,
  pairRequired: '緯度と経度の両方を入力してください',
  formatSource: (source: Exclude<LocationSource, 'none'>, accuracyM: number | null): string =>
    LOCATION_SOURCE_LABELS[source] + formatAccuracy(accuracyM),
  formatRecorded: (accuracyM: number | null): string => `位置が入りました${formatAccuracy(accuracyM)}`,
} as const;

export const PHOTO_VIEWER_STRINGS = {
  title: '写真をしらべる',
  photo: '記録の写真',
  hint: '写真を動かして、\n虫をわくに大きく入れよう',
  classify: 'この虫をしらべる',
  suggestionNote: '候補です。\n自分でたしかめてね',
  classifying: 'しらべています…',
  noSuggestion: '候補なし。虫をもっと\n大きくして、ためしてね',
} as const;
