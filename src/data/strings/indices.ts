export const INDEX_STRINGS = {
  title: 'くわしい数字',
  description: '研究でも使われる数字',
  undefinedValue: 'もっと記録が必要です',
  formatBasis: (recordCount: number, plantCount: number, insectCount: number): string =>
    `記録${recordCount}件（花${plantCount}種類・虫${insectCount}種類）から計算しました。記録が少ないうちは、数字が大きくかわります。`,
  formatEstimate: (count: number): string => `約${count}`,
  formatObserved: (count: number): string => `見つけた数 ${count}`,
  formatSpeciesDetail: (recordCount: number, partnerCount: number): string =>
    `${recordCount}回・相手は${partnerCount}種類`,
} as const;

/** `name` is the everyday name, and `term` the one to look up in the literature. */
export const INDEX_TEXTS = {
  connectance: {
    name: 'つながりの多さ',
    term: '結合度（connectance）',
    sentence: '花と虫のすべての組み合わせのうち、じっさいに見つかったものの割合です。',
  },
  shannonDiversity: {
    name: 'つながりのゆたかさ',
    term: "シャノンの多様度（H'）",
    sentence: 'いろいろな組み合わせが、かたよらずに見つかるほど大きくなります。',
  },
  nodf: {
    name: '入れ子のていど',
    term: '入れ子度（NODF）',
    sentence: '行く花が少ない虫も、みんながくる人気の花には行っているとき、100に近くなります。',
  },
  h2Prime: {
    name: '全体のこだわり',
    term: "特殊化の度合い（H2'）",
    sentence: '花と虫が、それぞれ決まった相手とだけつながっているほど、1に近くなります。',
  },
  chao1Insects: {
    name: 'いそうな虫の種類',
    term: '推定種数（Chao1）',
    sentence: 'まだ見つけていない虫も入れると、全部で何種類いそうかの見積もりです。',
  },
  chao1Links: {
    name: 'ありそうなつながり',
    term: '推定リンク数（Chao1）',
    sentence: 'まだ見つけていない花と虫の組み合わせも入れると、全部で何組ありそうかの見積もりです。',
  },
  dPrime: {
    name: '種類ごとのこだわり',
    term: "種ごとの特殊化の度合い（d'）",
    sentence: 'その花や虫が、自分だけの相手とつながっているほど、1に近くなります。',
  },
} as const;
