import { COMMON_STRINGS, FIELD_LABELS } from './common';

function formatRange(min: number, max: number): string {
  return min === max ? `${min}` : `${min}〜${max}`;
}

export const NETWORK_STRINGS = {
  title: '花と虫のつながり',
  plants: '花',
  insects: '虫',
  widthLegend: '太さ＝きた回数',
  radiusLegend: '大きさ＝記録の数',
  unlistedGroup: 'ほかのなかま・未記入',
  showDiagram: '図で見る',
  showList: 'リストで見る',
  zoomIn: '大きくする',
  zoomOut: '小さくする',
  ordering: '線が見やすくなるように、ならべています',
  shareImage: '図を画像にして送る',
  creatingImage: '画像をつくっています',
  emptyBubble: 'どの花に、どの虫が\nきたかな？',
  emptyTitle: 'まだつながりがありません',
  emptyMessage: '花の名前と虫の名前が両方ある記録を\nふやすと、つながりの図が見られます。',
  emptyGroupMessage: '花の名前と虫のなかまが両方ある記録を\nふやすと、つながりの図が見られます。',
  completeNames: '記録に名前を入れる',
  returnToSurvey: '調査にもどる',
  filteredEmptyTitle: '条件に合うつながりがありません',
  filteredEmptyMessage: '日付や天気などの条件を\nかえてみてください。',
  excludedTitle: '名前がそろっていない記録',
  openRecords: '記録を見る',
  pairTotals: 'この花と虫の、ぜんぶの記録',
  byPlant: '花ごと',
  byInsect: '虫ごと',
  clearSelection: 'えらぶのをやめる',
  formatVisitCount: (count: number): string => `${count}回`,
  formatPlantHeading: (count: number): string => `花 ${count}`,
  formatInsectHeading: (count: number): string => `虫 ${count}`,
  formatWidthLegend: (min: number, max: number): string => `線の太さ＝きた回数（${formatRange(min, max)}回）`,
  formatRadiusLegend: (min: number, max: number): string =>
    `丸の大きさ＝記録の数（${formatRange(min, max)}件）`,
  formatExcluded: (count: number): string => `名前がそろっていない${count}件は表示していません`,
  formatDiagramLabel: (plantCount: number, insectCount: number, edgeCount: number): string =>
    `花${plantCount}種類と虫${insectCount}種類を、${edgeCount}本の線でむすんだ図`,
  diagramHint: '「リストで見る」ボタンで、同じ内容を読めます',
  formatPlantSummary: (recordCount: number, partnerCount: number): string =>
    `${COMMON_STRINGS.formatCount(recordCount)}・${partnerCount}種類の虫がきました`,
  formatInsectSummary: (recordCount: number, partnerCount: number): string =>
    `${COMMON_STRINGS.formatCount(recordCount)}・${partnerCount}種類の花にきました`,
  formatPair: (plantName: string, insectName: string): string => `${plantName}と${insectName}`,
  formatPairSummary: (weight: number): string => `${weight}回きました`,
  formatNodeAbove: (name: string): string => `上にある${name}へ`,
  formatNodeBelow: (name: string): string => `下にある${name}へ`,
  formatShowMore: (count: number): string => `ほかの${count}種類も見る`,
  formatImageName: (surveyName: string): string => `${surveyName}_つながり`,
} as const;

export const NETWORK_FILTER_STRINGS = {
  title: 'しぼりこみ',
  open: 'しぼりこむ',
  openActive: 'しぼりこみ中、条件をかえる',
  dates: '日付',
  startDate: 'いつから',
  endDate: 'いつまで',
  noStartDate: 'はじめから',
  noEndDate: 'さいごまで',
  multipleChoiceHint: 'いくつでもえらべます',
  clear: 'しぼりこみをやめる',
  reset: '全部はずす',
  done: '結果を見る',
  formatDateRange: (start: string, end: string): string => (start === end ? start : `${start}〜${end}`),
  formatCondition: (fieldLabel: string, values: string[]): string => `${fieldLabel}：${values.join('・')}`,
} as const;

export const INSECT_FIELD_OPTIONS = [
  { value: 'insectName', label: FIELD_LABELS.insectName },
  { value: 'insectGroup', label: FIELD_LABELS.insectGroup },
] as const;
