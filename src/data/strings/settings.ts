import type { LicenceSectionKey } from '../../../types/licences';

export const SETTINGS_STRINGS = {
  title: '設定',
  recordingLabel: '記録するとき',
  observerName: '記録する人',
  observerNameUnset: '名前を入れない',
  observerNameField: 'ニックネームや班の名前',
  observerNamePlaceholder: 'れい：3班',
  observerNameMessage:
    'これからつくる記録に入ります。書き出したファイルでほかの人にも見えるので、本名はさけましょう。',
  haptics: 'ボタンのしん動',
  hapticsDescription: 'おすと軽くふるえます',
  dataLabel: 'バックアップ',
  backupNote:
    '記録はこの端末の中だけにあります。端末がこわれたときのために、「写真つきファイル」を書き出して、べつの場所にとっておきましょう。',
  exportArchive: 'バックアップを書き出す',
  noArchive: 'まだ書き出していません',
  importArchive: 'ファイルを読みこむ',
  importArchiveDescription: '記録をもどす・まとめる',
  storageUsed: '使っている容量',
  storageLoading: '計算中…',
  storageUnknown: 'わかりません',
  aboutLabel: 'このアプリについて',
  version: 'バージョン',
  formatLastArchive: (dateTime: string): string => `前回：${dateTime}`,
  formatAvailableStorage: (size: string): string => `端末の空き ${size}`,
} as const;

export const PRIVACY_STATEMENT = {
  title: 'プライバシー',
  notes: [
    {
      icon: 'phone-portrait-outline',
      title: '記録は、この端末の中だけ',
      text: '写真、位置、メモは外に送られません。iCloud や Google の自動バックアップにも入りません。',
    },
    {
      icon: 'cloud-offline-outline',
      title: 'インターネットを使いません',
      text: 'アカウントも広告もなく、使い方の情報も集めません。虫の候補も、端末の中で調べます。',
    },
    {
      icon: 'location-outline',
      title: 'カメラと位置は、記録のためだけ',
      text: 'いまの位置を調べるのは、写真をとったときと「いまの位置をつかう」をおしたときだけです。許可しなくても記録できます。',
    },
    {
      icon: 'share-outline',
      title: '書き出すときは、位置に注意',
      text: 'ファイルの送り先は自分でえらびます。家やめずらしい生きものの場所を知られたくないときは、「位置を入れる」をオフにしましょう。',
    },
    {
      icon: 'trash-outline',
      title: '削除すると、写真も消えます',
      text: 'もとにはもどせません。書き出したファイルと、写真アプリにあるもとの写真はのこります。',
    },
  ],
} as const;

export const MODEL_LIMITS = {
  title: '虫の候補について',
  notes: [
    {
      icon: 'bulb-outline',
      title: 'わかるのは「なかま」まで',
      text: '写真から、ハチ目やチョウ目などの候補を出します。虫のくわしい名前や、花の名前はわかりません。',
    },
    {
      icon: 'help-circle-outline',
      title: 'まちがえることがあります',
      text: '小さい虫、ぼやけた虫、かくれた虫や、ハチにそっくりなハナアブは苦手です。虫がいない写真に候補が出ることもあります。',
    },
    {
      icon: 'eye-outline',
      title: 'さいごは自分でたしかめよう',
      text: '％は目安です。数字が大きくても、正しいとはかぎりません。',
    },
    {
      icon: 'warning-outline',
      title: 'さす虫かどうかは、わかりません',
      text: 'どの候補が出ても、知らない虫にはさわらないでください。',
    },
    {
      icon: 'book-outline',
      title: '名前の候補とガイドも、目安です',
      text: 'AI が書いたもので、専門家はたしかめていません。発表や研究では、図かんでもたしかめましょう。',
    },
  ],
} as const;

export const LICENCE_STRINGS = {
  title: 'ライセンス',
  intro:
    'はなくるは、たくさんの人がつくったソフトウェアでできています。名前をおすと、利用の条件（英語）を読めます。',
} as const;

export const LICENCE_SECTION_LABELS: Record<LicenceSectionKey, string> = {
  assets: '文字・アイコン・モデル',
  packages: 'ライブラリ',
  native: '組みこまれている部品',
};
