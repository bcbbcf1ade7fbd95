import { LABELS_BY_KEY } from '../../src/data/classifierLabels';
import { toZonedTime } from '../../src/domain/dateTime';
import type { Behaviour, InsectGroupKey, Suggestion, Weather } from '../../types/models';
import { createFakeClock } from '../fakes/fakeClock';
import { TOKYO_POSITION } from '../fakes/fakeLocation';
import type { ObservationSeed } from './completeObservation';
import type { SurveySeed } from './seedRecords';
import { getCyclicItem, INSECTS, type FlowerName, type InsectName } from './species';

/** An insect that was identified only to its group is given by the group's key. */
type Link = [flowerName: FlowerName, insect: InsectName | { groupKey: InsectGroupKey }, visitCount: number];

interface Session {
  endTime: string;
  intervalMinutes: number;
  weather: Weather;
}

/** Has no common factor with any survey's record count, so stepping by it visits each record once. */
const SHUFFLE_STRIDE = 11;

const BEHAVIOURS: Behaviour[] = ['pollen', 'nectar', 'nectar', 'resting', 'nectar', 'pollen', 'nectar'];
const MEMOS = ['花のまん中を歩きまわっていた。', '', '', '日なたの花にいた。近づいてもにげなかった。', ''];

const japanClock = createFakeClock();

function buildSuggestions(groupKey: InsectGroupKey, index: number): Suggestion[] {
  const secondLabel = groupKey === 'diptera' ? 'hymenoptera' : 'diptera';
  return [
    {
      rank: 1,
      label: groupKey,
      confidence: getCyclicItem([0.82, 0.67, 0.74], index),
      modelVersion: 'sample',
    },
    { rank: 2, label: secondLabel, confidence: 0.12, modelVersion: 'sample' },
  ];
}

/** Returns the time that is `minutes` before `endTime`, in Japan. */
export function subtractMinutes(endTime: string, minutes: number): string {
  return toZonedTime(new Date(Date.parse(endTime) - minutes * 60_000), japanClock);
}

/** Spreads the visits evenly over `sessions`, newest first. The first link supplies the newest record. */
function buildSurvey(name: string, sessions: Session[], links: Link[]): SurveySeed {
  const visits = links.flatMap((link) => Array.from({ length: link[2] }, () => link));
  const recordsPerSession = Math.ceil(visits.length / sessions.length);
  const records = visits.map((_visit, index): ObservationSeed => {
    const [flowerName, insect] = getCyclicItem(visits, index * SHUFFLE_STRIDE);
    const groupKey = typeof insect === 'string' ? INSECTS[insect] : insect.groupKey;
    const session = getCyclicItem(sessions, Math.floor(index / recordsPerSession));
    return {
      flowerName,
      insectName: typeof insect === 'string' ? insect : '',
      insectGroup: LABELS_BY_KEY[groupKey].displayName,
      observedAt: subtractMinutes(session.endTime, (index % recordsPerSession) * session.intervalMinutes),
      weather: session.weather,
      behaviour: getCyclicItem(BEHAVIOURS, index),
      memo: getCyclicItem(MEMOS, index),
      latitude: TOKYO_POSITION.latitude,
      longitude: TOKYO_POSITION.longitude,
      locationAccuracyM: TOKYO_POSITION.accuracyM,
      suggestions: buildSuggestions(groupKey, index),
    };
  });
  return { name, records };
}

function buildParkSurvey(): SurveySeed {
  return buildSurvey(
    'みどり公園 5月',
    [
      { endTime: '2026-05-17T10:42:00+09:00', intervalMinutes: 6, weather: 'sunny' },
      { endTime: '2026-05-16T11:50:00+09:00', intervalMinutes: 9, weather: 'sunny' },
      { endTime: '2026-05-10T15:05:00+09:00', intervalMinutes: 19, weather: 'cloudy' },
      { endTime: '2026-05-09T11:10:00+09:00', intervalMinutes: 14, weather: 'sunny' },
    ],
    [
      ['ミヤコワスレ', 'セイヨウミツバチ', 5],
      ['ミヤコワスレ', 'ベニシジミ', 2],
      ['タンポポ', 'セグロアシナガバチ', 2],
      ['タンポポ', 'ナミホシヒラタアブ', 4],
      ['タンポポ', 'セイヨウミツバチ', 6],
      ['タンポポ', 'ベニシジミ', 1],
      ['タンポポ', { groupKey: 'diptera' }, 1],
      ['シロツメクサ', { groupKey: 'hymenoptera' }, 1],
      ['ハルジオン', { groupKey: 'lepidoptera' }, 1],
      ['ハルジオン', 'ベニシジミ', 2],
      ['ハルジオン', 'ナミホシヒラタアブ', 5],
      ['フランスギク', 'ブチヒゲカメムシ', 1],
      ['ハルジオン', 'ナナホシテントウ', 1],
      ['フランスギク', 'ナナホシテントウ', 2],
      ['フランスギク', 'ナミホシヒラタアブ', 3],
      ['シロツメクサ', 'セイヨウミツバチ', 8],
      ['シロツメクサ', 'コマルハナバチ', 3],
    ],
  );
}

function buildSchoolSurvey(): SurveySeed {
  return buildSurvey(
    '学校の花だん',
    [
      { endTime: '2026-05-12T13:15:00+09:00', intervalMinutes: 4, weather: 'sunny' },
      { endTime: '2026-05-07T10:35:00+09:00', intervalMinutes: 5, weather: 'cloudy' },
    ],
    [
      ['ツツジ', 'ナミアゲハ', 4],
      ['ツツジ', 'コマルハナバチ', 3],
      ['マリーゴールド', 'モンシロチョウ', 3],
      ['マリーゴールド', 'ナミハナアブ', 4],
      ['ラベンダー', 'セイヨウミツバチ', 5],
      ['ラベンダー', 'モンシロチョウ', 2],
    ],
  );
}

function buildRiverSurvey(): SurveySeed {
  return buildSurvey(
    '川原の観察会',
    [{ endTime: '2026-04-29T11:20:00+09:00', intervalMinutes: 12, weather: 'sunny' }],
    [
      ['アブラナ', 'ナミハナアブ', 4],
      ['アブラナ', 'セイヨウミツバチ', 3],
      ['ノアザミ', 'コマルハナバチ', 2],
    ],
  );
}

export function buildClassSurveys(): SurveySeed[] {
  return [buildParkSurvey(), buildSchoolSurvey(), buildRiverSurvey()];
}
