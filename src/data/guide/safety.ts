import { GROUP_SPRITES } from '../sprites';
import { GUIDE_SPRITES } from './guideSprites';
import type { IllustratedNote } from './types';

export const SAFETY_SECTIONS: readonly { title: string; notes: readonly IllustratedNote[] }[] = [
  {
    title: 'さされないために',
    notes: [
      {
        sprite: GUIDE_SPRITES.hat,
        title: '白っぽい服とぼうし',
        text: '長そでと長ズボンで、大人といっしょに行こう。黒い服、強いかおり、あまい飲みものはさけよう。',
      },
      {
        sprite: GUIDE_SPRITES.nest,
        title: '巣には近づかない',
        text: 'のき下、植えこみ、土の中にもあるよ。ハチが何びきも出入りしていたら、はなれて大人に知らせよう。',
      },
      {
        sprite: GROUP_SPRITES.hymenoptera,
        title: 'さわらない、はらわない',
        text: 'ミツバチも、つかむとさすよ。体にとまったら、とんでいくまでじっと待とう。',
      },
      {
        sprite: GUIDE_SPRITES.hornet,
        title: 'スズメバチがきたら',
        text: '写真はあきらめよう。さわがず、体を低くして、ゆっくり後ろに下がるよ。カチカチという音は「近づくな」の合図。',
      },
    ],
  },
  {
    title: 'さされてしまったら',
    notes: [
      {
        sprite: GUIDE_SPRITES.footprints,
        title: '1. はなれて、大人に知らせる',
        text: 'すぐに50mくらいはなれるか、建物に入ろう。何びきも追ってきたら、頭をまもって走ってにげよう。',
      },
      {
        sprite: GUIDE_SPRITES.tap,
        title: '2. 水であらって、冷やす',
        text: 'はりがのこっていたら、カードなどですぐにはらいおとそう。口ですい出してはだめ。',
      },
      {
        sprite: GUIDE_SPRITES.phone,
        title: '3. ようすを見る',
        text: '1時間は大人のそばで休もう。何か所もさされた、顔や首をさされた、前に具合が悪くなったことがある人は、すぐ病院へ。',
      },
    ],
  },
];

export const EMERGENCY_ADVICE = {
  title: 'ひとつでもあれば、すぐ119番',
  symptoms: [
    '息が苦しい、ゼーゼーする、声がかすれる',
    '体じゅうが赤くなる、じんましんが出る',
    'くちびる、舌、のどがはれる',
    'はく、おなかがとてもいたい',
    'めまいがする、ぐったりする',
  ],
  noteForAdults:
    '大人の方へ：アナフィラキシーは、はじめて刺されたときにも起こります。処方されたアドレナリン（エピペンなど）があればすぐに使い、立たせたり歩かせたりせず、あお向けで足を高くして救急車を待ちます。息が苦しいときは上体を起こし、吐きそうなときは横向きにします。',
} as const;
