export const CAMERA_STRINGS = {
  close: 'カメラをとじる',
  openGuide: 'ガイドを見る',
  shutter: '写真をとる',
  openLibrary: 'アルバムからえらぶ',
  framingHint: '虫をわくの中に大きく入れよう',
  zoom: 'ズーム',
  zoomIn: '大きくする',
  zoomOut: '小さくする',
  title: 'カメラ',
  permissionBubble: 'カメラを使わせてね',
  permissionTitle: 'カメラが使えません',
  permissionAskMessage: 'カメラの使用を許可してください。\n写真は外に送られません。',
  permissionSettingsMessage: '端末の「設定」でカメラを許可してね。\nアルバムの写真でも記録できます。',
  allowCamera: 'カメラを許可する',
  openSettings: '設定をひらく',
  errorBubble: 'あれれ、うつらないよ',
  errorTitle: 'カメラをひらけませんでした',
  errorMessage: 'カメラを使うほかのアプリをとじて、\nもう一度ためしてください。',
  captureFailed: '写真をとれませんでした。もう一度ためしてください。',
} as const;

export const PHOTO_IMPORT_STRINGS = {
  title: 'アルバムからえらぶ',
  picking: '写真をひらいています…',
  processing: '虫をしらべています…',
  failedBubble: 'ごめんね、うまくいかなかったよ',
  failedTitle: '写真をとりこめませんでした',
  unreadablePhoto: 'この写真はひらけません。\nほかの写真でためしてください。',
  pickAgain: '写真をえらびなおす',
} as const;

export const CARRY_OVER_STRINGS = {
  hint: '前の記録と同じ',
  clear: '引きつぎをやめる',
  formatSummary: (values: readonly string[]): string => `引きつぎ：${values.join('・')}`,
} as const;

export const LOCATION_STRINGS = {
  denied: '端末の「設定」で、位置情報を許可してください。',
  disabled: '位置情報がオフになっています。オンにするか、数字を入力してください。',
  unavailable: 'いまの位置がわかりませんでした。空の見える場所で、もう一度ためしてください。',
} as const;

export const DRAFT_RECOVERY_STRINGS = {
  title: '書きかけの記録があります',
  newRecordMessage: 'すてると、写真と入力が消えます。\nもとにはもどせません。',
  editMessage: 'すてると、なおした内容が消えます。\nもとにはもどせません。',
  resume: 'つづける',
  discard: 'すてる',
} as const;
