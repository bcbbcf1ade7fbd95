export const FILE_EXPORT_STRINGS = {
  failedTitle: '書き出せませんでした',
  destinationTitle: 'ファイルができました',
  share: 'ほかのアプリに送る',
  shareDescription: '送り先は次の画面でえらびます',
  saveToDirectory: 'フォルダに保存する',
  saveToDirectoryDescription: 'この端末や SD カードへ',
  saving: '保存しています',
  saved: 'フォルダに保存しました',
} as const;
