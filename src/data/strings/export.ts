export const EXPORT_STRINGS = {
  title: '書き出す',
  currentSurvey: 'この調査',
  allSurveys: 'すべての調査',
  formatLabel: 'ファイルの種類',
  matrixColumnsLabel: '虫の分け方',
  includeLocation: '位置を入れる',
  locationOmitted: '緯度と経度は、ファイルに入りません',
  archiveLocationOmitted: '緯度と経度が入らないので、バックアップにはなりません',
  submit: '書き出す',
  progressTitle: '書き出しています',
  nothingToExport: '書き出す記録がありません。記録をつけてから、もう一度ひらいてください。',
  noCompleteRecords: '花と虫の両方がそろった記録がありません。名前を入れるか、虫の分け方をかえてください。',
  matrixFileSuffix: '花と虫の表',
  darwinCoreFileSuffix: 'DarwinCore',
  formatFileNote: (recordCount: number): string => `${recordCount}件・送り先は次の画面でえらびます`,
  formatExcludedNote: (recordCount: number): string => `名前がそろっていない${recordCount}件は入りません`,
  formatArchiveTooLarge: (maxRecordCount: number, maxSurveyCount: number): string =>
    `1つのファイルに入れられるのは、記録${maxRecordCount}件、調査${maxSurveyCount}件までです。調査を分けて書き出してください。`,
} as const;

export const EXPORT_FORMAT_STRINGS = {
  records: { label: '記録の表（CSV）', description: 'Excel などでひらく' },
  archive: { label: '写真つきファイル', description: 'バックアップや、先生への提出に' },
  matrix: { label: '花と虫の表（CSV）', description: 'R などでつながりを分析する' },
  darwinCore: { label: 'Darwin Core', description: '研究用のデータベースむけ' },
} as const;
