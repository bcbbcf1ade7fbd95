import type { Behaviour, NameField, Weather } from '../../../types/models';

export const COMMON_STRINGS = {
  appName: 'はなくる',
  back: 'もどる',
  cancel: 'やめる',
  close: 'とじる',
  confirm: '決定',
  save: '保存',
  delete: '削除する',
  retry: 'もう一度ためす',
  loading: '読みこみ中',
  missingPhoto: '写真が見つかりません',
  loadFailedTitle: '読みこめませんでした',
  loadFailedMessage: '記録は消えていません。\nもう一度ためしてください。',
  unexpectedError: 'うまくいきませんでした。もう一度ためしてください。',
  storageFull: '空き容量が足りません。いらない写真やアプリを消してから、もう一度ためしてください。',
  recordTotal: '記録',
  flowerTotal: '花の種類',
  insectTotal: '虫の種類',
  formatCount: (count: number): string => `${count}件`,
  formatTooLong: (maxLength: number, length: number): string =>
    `${maxLength}文字までにしてください（いまは${length}文字）`,
} as const;

export const FIELD_LABELS: Record<NameField | 'behaviour' | 'weather', string> = {
  flowerName: '花の名前',
  insectName: '虫の名前',
  insectGroup: '虫のなかま',
  behaviour: 'していたこと',
  weather: '天気',
};

export const BEHAVIOUR_LABELS: Record<Behaviour, string> = {
  nectar: 'みつ',
  pollen: '花粉',
  resting: '休む',
  other: 'その他',
  unknown: '不明',
};

export const WEATHER_LABELS: Record<Weather, string> = {
  sunny: '晴れ',
  cloudy: 'くもり',
  rain: '雨',
  other: 'その他',
  unknown: '不明',
};

export const WEEKDAY_LABELS = ['日', '月', '火', '水', '木', '金', '土'] as const;

export const GROUP_PICKER_STRINGS = {
  title: 'なんのなかま？',
  openGuide: '見わけ方を見る',
  customLabel: 'ほかのなかまを書く',
  customPlaceholder: 'れい：バッタ目',
  clear: 'えらばない',
} as const;
