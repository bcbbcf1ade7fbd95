import type { InsectGroupKey } from '../../../types/models';
import { GROUP_SPRITES } from '../sprites';
import { GUIDE_SPRITES } from './guideSprites';
import type { GroupGuide } from './types';

export const GROUP_GUIDES: Record<InsectGroupKey, GroupGuide> = {
  hymenoptera: {
    callouts: [
      { x: 11, y: 3.5, title: 'しょっかくが長め', text: '「く」の字にまがるものが多いよ。' },
      {
        x: 27,
        y: 13,
        title: 'はねは4まい',
        text: '前と後ろがつながって、2まいに見えることも。はたらきアリにはないよ。',
      },
      { x: 15, y: 31, title: 'はりをもつものがいる', text: 'さすのはメスだけ。さわらずに見よう。' },
    ],
    members: [
      {
        sprite: GROUP_SPRITES.hymenoptera,
        title: 'セイヨウミツバチ',
        text: '後ろ足に花粉だんごをつけるよ。',
      },
      { sprite: GUIDE_SPRITES.bumblebee, title: 'マルハナバチ', text: 'まるくて、ふさふさの毛があるよ。' },
      { sprite: GUIDE_SPRITES.ant, title: 'アリ', text: 'アリもハチ目。歩いてみつをなめにくるよ。' },
      { sprite: GUIDE_SPRITES.hornet, title: 'スズメバチ', text: '大きくて、あぶないハチ。近づかないでね。' },
    ],
    tip: '黄色と黒のしまもようでも、ハエ目のハナアブかもしれないよ。',
    relatedTopicKeys: ['beeOrHoverfly', 'safety'],
  },
  lepidoptera: {
    callouts: [
      {
        x: 12,
        y: 2,
        title: 'しょっかくの先を見よう',
        text: 'チョウは先がふくらみ、ガは糸やくしの形が多いよ。',
      },
      {
        x: 16.5,
        y: 11.5,
        title: 'ストローのような口',
        text: 'ふだんはまいていて、みつをすうときにのばすよ。',
      },
      { x: 7, y: 22, title: '大きなはねが4まい', text: '「りんぷん」というこなが、もようをつくっているよ。' },
    ],
    members: [
      {
        sprite: GUIDE_SPRITES.whiteButterfly,
        title: 'モンシロチョウ',
        text: '白いはねに黒い点。畑のまわりに多いよ。',
      },
      {
        sprite: GUIDE_SPRITES.swallowtail,
        title: 'ナミアゲハ',
        text: 'はばたきながら、みつをすうことが多いよ。',
      },
      {
        sprite: GUIDE_SPRITES.copperButterfly,
        title: 'ベニシジミ',
        text: '小さなオレンジ色のチョウ。草地にいるよ。',
      },
      {
        sprite: GUIDE_SPRITES.hawkmoth,
        title: 'オオスカシバ',
        text: 'はねがすきとおったガ。空中で止まってみつをすうよ。',
      },
    ],
    tip: 'ガもチョウ目だよ。はねの表とうらでもようがちがうので、名前を調べるときは両方を見よう。',
    relatedTopicKeys: [],
  },
  diptera: {
    callouts: [
      { x: 16.5, y: 4, title: 'しょっかくが短い', text: 'ハエやハナアブでは目立たないよ。' },
      { x: 10, y: 8, title: '目がとても大きい', text: '頭のほとんどが目に見えるよ。' },
      { x: 27, y: 16, title: 'はねは2まい', text: '後ろのはねは、小さなぼうの形だよ。' },
    ],
    members: [
      {
        sprite: GUIDE_SPRITES.hoverfly,
        title: 'ヒラタアブ',
        text: '細くて平たい体。空中でぴたっと止まるよ。',
      },
      {
        sprite: GROUP_SPRITES.diptera,
        title: 'ナミハナアブ',
        text: 'ミツバチにそっくりなアブだよ。',
      },
      { sprite: GUIDE_SPRITES.greenbottle, title: 'キンバエ', text: '緑色に光るハエ。花粉も運ぶよ。' },
    ],
    tip: 'カやガガンボ、血をすうアブもハエ目だよ。ハチとまよったら、目としょっかくを見よう。',
    relatedTopicKeys: ['beeOrHoverfly'],
  },
  coleoptera: {
    callouts: [
      { x: 8, y: 13, title: '前のはねがかたい', text: 'よろいのように体をまもるよ。' },
      { x: 16.5, y: 19, title: 'せなかにまっすぐな線', text: '左右のはねが、まん中で合わさるよ。' },
      { x: 11, y: 26, title: 'とぶはねは、この下', text: 'うすい後ろのはねを、たたんでいるよ。' },
    ],
    members: [
      { sprite: GUIDE_SPRITES.chafer, title: 'コアオハナムグリ', text: '花にもぐって、花粉を食べるよ。' },
      {
        sprite: GROUP_SPRITES.coleoptera,
        title: 'ナナホシテントウ',
        text: '黒い点が7つ。アブラムシを食べるよ。',
      },
      { sprite: GUIDE_SPRITES.leafBeetle, title: 'ウリハムシ', text: 'キュウリやカボチャの葉と花にくるよ。' },
    ],
    tip: '「こうちゅうもく」と読むよ。せなかに大きな三角が見えたら、カメムシ目かもしれないよ。',
    relatedTopicKeys: ['hemiptera'],
  },
  hemiptera: {
    callouts: [
      { x: 15, y: 6, title: 'はりのような口', text: '頭の下の細い口で、しるをすうよ。' },
      { x: 16.5, y: 18, title: 'せなかに大きな三角', text: '多くのカメムシにある目じるしだよ。' },
      { x: 15.5, y: 27, title: 'はねの先が重なる', text: '先のほうだけ、うすくなっているよ。' },
    ],
    members: [
      { sprite: GROUP_SPRITES.hemiptera, title: 'アオクサカメムシ', text: '緑色で、五角形に近い形だよ。' },
      {
        sprite: GUIDE_SPRITES.stripedBug,
        title: 'アカスジカメムシ',
        text: '赤と黒のたてじま。ニンジンやセリの花に多いよ。',
      },
      { sprite: GUIDE_SPRITES.aphid, title: 'アブラムシ', text: 'とても小さく、くきやつぼみに集まるよ。' },
    ],
    tip: 'セミやヨコバイもカメムシ目だよ。においを出す虫や、口でさす虫もいるので、さわらずに見よう。',
    relatedTopicKeys: ['coleoptera'],
  },
  other: {
    callouts: [
      { x: 12, y: 5, title: '頭を見よう', text: 'トンボは目が大きく、カマキリは頭が三角だよ。' },
      { x: 26, y: 16, title: 'はねや足を見よう', text: 'トンボは長いはねが4まい。バッタは後ろ足が太いよ。' },
      { x: 15.5, y: 25, title: '体の形を見よう', text: 'ほかの5つのなかまとちがったら「その他」だよ。' },
    ],
    members: [
      {
        sprite: GUIDE_SPRITES.spider,
        title: 'カニグモ',
        text: '足が8本で、こん虫ではないよ。花で虫をまちぶせするよ。',
      },
      { sprite: GUIDE_SPRITES.mantis, title: 'カマキリ', text: '花にくる虫を、かまでつかまえるよ。' },
      { sprite: GROUP_SPRITES.other, title: 'トンボ', text: '花やくきの先にとまって休むよ。' },
    ],
    tip: 'どのなかまかわからないときは、えらばずに保存して、あとで写真を見ながら調べよう。',
    relatedTopicKeys: [],
  },
};
