const EXPORT_AGAIN = 'はなくるでもう一度書き出したファイルをえらんでください。';

/** Why an archive was rejected, and what to do next. */
export const ARCHIVE_PROBLEM_MESSAGES = {
  unavailable: 'ファイルをひらけませんでした。この端末に保存してから、もう一度えらんでください。',
  foreign:
    'はなくるの「写真つきファイル」ではありません。「書き出す」でつくった ZIP ファイルをえらんでください。',
  nested: '中にいくつかのファイルがまとめて入っています。展開してから、中の ZIP ファイルをえらんでください。',
  damaged:
    'ファイルがとちゅうで切れているか、こわれています。もう一度送ってもらうか、書き出しなおしてください。',
  newerVersion: '新しい はなくる でつくられたファイルです。アプリを更新してから、もう一度ためしてください。',
  unsupportedZip: `パスワードつき、または読めない方法で圧縮されています。${EXPORT_AGAIN}`,
  unsafePath: `あぶない名前のファイルが入っています。${EXPORT_AGAIN}`,
  tooLarge: '中身が多すぎるか、大きすぎます。調査を分けて書き出したファイルをえらんでください。',
  invalidData: `記録の中に、正しくないところがあります。${EXPORT_AGAIN}`,
  missingPhoto: `入っているはずの写真が見つかりません。${EXPORT_AGAIN}`,
  invalidPhoto: `読みこめない写真が入っています。${EXPORT_AGAIN}`,
} as const;

export const IMPORT_STRINGS = {
  title: 'ファイルを読みこむ',
  introBubble: 'みんなの記録を\nひとつにできるよ',
  introTitle: '写真つきファイルをえらぶ',
  introMessage:
    'バックアップをもどしたり、\nみんなの記録をまとめたりできます。\n一度にいくつでもえらべます。',
  pickFiles: 'ファイルをえらぶ',
  pickAgain: 'えらびなおす',
  pickMore: 'ほかのファイルをえらぶ',
  inspecting: '中身をたしかめています',
  importing: '読みこんでいます',
  submit: '読みこむ',

  modeLabel: '読みこみ方',
  restore: '調査ごとにもどす',
  restoreDescription: 'バックアップをもどすときに\n消した記録も、もどります',
  merge: 'ひとつの調査にまとめる',
  mergeDescription: 'みんなの記録を集めるときに\n消した記録は、もどりません',
  mergeTarget: 'まとめる先',
  mergeTargetPlaceholder: 'えらんでください',
  mergeRuleNote: '同じ記録が2つになることはありません。この端末でなおした記録は、そのままのこります。',
  readableFiles: 'ファイルの中身',
  failedFiles: '読みこめないファイル',
  withoutLocation: '位置なし',

  completedTitle: '読みこみました',
  partialTitle: '一部を読みこみました',
  failedTitle: '読みこめませんでした',
  failedMessage: 'この端末の記録は、何もかわっていません。',
  cancelledTitle: 'とちゅうでやめました',
  added: 'ふえた記録',
  updated: '新しくなった記録',
  skipped: 'とばした記録',
  skippedNote:
    'もう入っている記録と、この端末でなおしたり消したりした記録は、とばしました。べつの調査に入っている記録は「うつす」で、消した記録は「調査ごとにもどす」で集められます。',
  failed: '読みこめなかったファイル',
  openSurvey: '調査をひらく',
  openSurveyList: '調査の一覧を見る',

  formatTotals: (fileCount: number, recordCount: number): string => `${fileCount}ファイル・${recordCount}件`,
  formatNames: (shownNames: readonly string[], otherCount: number): string =>
    shownNames.join('、') + (otherCount > 0 ? ` ほか${otherCount}件` : ''),
  formatSurveys: (names: string, recordCount: number): string => `調査：${names}（${recordCount}件）`,
  formatObservers: (names: string): string => `記録した人：${names}`,
  formatExportedAt: (dateTime: string): string => `作成：${dateTime}`,
  formatRenamed: (archivedName: string, name: string): string =>
    `「${archivedName}」と同じ名前の調査があったので、「${name}」にしました。`,
  formatRenamedCount: (surveyCount: number): string =>
    `同じ名前の調査があったので、${surveyCount}件の調査の名前に番号をつけました。`,
  formatCancelled: (fileCount: number): string =>
    `のこりの${fileCount}ファイルは読みこんでいません。同じファイルをもう一度えらぶと、つづきを読みこめます。`,
} as const;
