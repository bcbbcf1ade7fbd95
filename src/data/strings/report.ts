export const REPORT_STRINGS = {
  subtitle: '花にくる虫のかんさつレポート',
  period: 'しらべた日',
  grade: '年',
  classNumber: '組',
  name: '名前',
  linkTotal: 'つながり',
  purposeTitle: 'しらべたかったこと',
  photosTitle: '見つけた虫たち',
  chartsTitle: 'グラフ',
  monthsTitle: 'どの月の記録が多い？',
  yearsTitle: 'どの年の記録が多い？',
  tableNote: '数字はきた回数です。',
  splitTableNote:
    '花が多いので、表を分けました。それぞれの表には、その花にきた虫だけをのせています。右はしの合計は、すべての花の合計です。',
  findingsTitle: 'わかったこと・気づいたこと',
  nextStepsTitle: 'つぎにしらべたいこと',
  unidentifiedInsect: '名前のわからない虫',
  noNetwork: '花の名前と虫の名前がそろった記録がないので、図と表はありません。',
  footer: 'このレポートは「はなくる」でつくりました。',
  formatFileName: (surveyName: string): string => `${surveyName}_レポート`,
  formatPeriod: (start: string, end: string, dayCount: number): string =>
    `${start} 〜 ${end}（記録した日：${dayCount}日）`,
  formatPart: (title: string, partNumber: number, partCount: number): string =>
    partCount > 1 ? `${title}（${partNumber} / ${partCount}）` : title,
  formatOthers: (nameCount: number, recordCount: number): string =>
    `このほかに${nameCount}種類（${recordCount}回）があります。`,
  formatExcluded: (count: number): string => `名前がそろっていない${count}件は、図と表に入っていません。`,
} as const;
