export const GUIDE_STRINGS = {
  title: '虫のガイド',
  groupsLabel: '6つのなかま',
  adviceLabel: 'かんさつのコツ',
  featuresLabel: 'ここを見よう',
  membersLabel: '花でよく見るなかま',
  bee: 'ハチ',
  hoverfly: 'ハナアブ',
  comparisonIntro: 'どちらも黄色と黒のしまもよう。でも、ハナアブはハエのなかまだよ。',
  comparisonTip:
    'はねは重なって見えにくいので、まず目としょっかくを見よう。後ろ足に花粉だんごがあればハチ。まよったらハチだと思って、さわらないでね。',
  goodFramingLabel: 'よい写真',
  badFramingLabel: 'おしい写真',
  framingTip: 'まず1まいとってから、ゆっくり近づこう。自分のかげが虫にかかると、にげやすいよ。',
  safetyIntro:
    '花にいるハチは、そっと見ていれば、めったにさしません。夏から秋は、スズメバチとアシナガバチの巣にとくに注意しよう。',
  formatNextTopic: (title: string): string => `つぎ：${title}`,
} as const;
