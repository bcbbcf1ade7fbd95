import {
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OBSERVER_NAME_LENGTH,
  MAX_SURVEY_NAME_LENGTH,
} from '../../constants/limits';
import { buildClassSurveys } from './classSurveys';
import type { ObservationSeed } from './completeObservation';
import { generateRecords } from './generatedSurvey';
import type { SurveySeed } from './seedRecords';
import { BEE_PHOTO_SUBJECT } from './species';

const BEE_RECORD: ObservationSeed = { ...BEE_PHOTO_SUBJECT, insectGroup: 'ハチ目' };

function repeatToLength(text: string, length: number): string {
  return text.padEnd(length, text);
}

function buildLongTextSurvey(): SurveySeed {
  const longRecord: ObservationSeed = {
    flowerName: repeatToLength('リュウグウノオトヒメノモトユイノキリハズシ', MAX_NAME_LENGTH),
    insectName: repeatToLength('エンカイザンコゲチャヒロコシイタムクゲキノコムシ', MAX_NAME_LENGTH),
    insectGroup: repeatToLength('とても小さくて茶色い甲虫のなかま', MAX_NAME_LENGTH),
    memo: repeatToLength('花のまわりを三回まわってから、まん中にとまってみつをすっていた。', MAX_MEMO_LENGTH),
    observerName: repeatToLength('四年二組いきものはん', MAX_OBSERVER_NAME_LENGTH),
  };
  return {
    name: repeatToLength('みどり市立ひがし小学校四年生の夏休み自由研究', MAX_SURVEY_NAME_LENGTH),
    records: [
      longRecord,
      { ...BEE_RECORD, flowerName: longRecord.flowerName, observedAt: '2026-05-17T10:30:00+09:00' },
      {
        flowerName: 'Taraxacum platycarpum subsp. hondoense var. longeappendiculatum',
        insectName: 'Parastratiosphecomyia stratiosphecomyioides',
        insectGroup: 'ハエ目',
        observedAt: '2026-05-17T10:15:00+09:00',
      },
    ],
  };
}

const SAMPLES: Record<string, () => SurveySeed[]> = {
  class: buildClassSurveys,
  empty: () => [{ name: 'はじめての調査', records: [] }],
  'one-link': () => [{ name: 'うちの庭', records: [BEE_RECORD] }],
  unnamed: () => [
    { name: '名前はあとで', records: [{}, { flowerName: 'タンポポ' }, { insectGroup: 'チョウ目' }] },
  ],
  'missing-photo': () => [{ name: '写真のない調査', records: [BEE_RECORD], arePhotosMissing: true }],
  'long-text': () => [buildLongTextSurvey()],
  'large-web': () => [
    {
      name: '高原の大調査',
      records: generateRecords({ recordCount: 1500, flowerCount: 60, insectCount: 150 }),
    },
  ],
  'many-records': () => [
    {
      name: '一万件の調査',
      records: generateRecords({ recordCount: 10_000, flowerCount: 20, insectCount: 36 }),
    },
  ],
};

export function buildSampleSurveys(sampleName: string): SurveySeed[] {
  const buildSurveys = SAMPLES[sampleName];
  if (!buildSurveys) {
    throw new RangeError(`sample is ${sampleName}, expected one of ${Object.keys(SAMPLES).join(', ')}`);
  }
  return buildSurveys();
}
