import type { InsectField, Observation } from '../../../types/models';
import type { OrderedNetwork } from '../network/ordering/orderNetwork';
import type { SurveySummary } from '../summary/surveySummary';

export type PhotoCaption = Pick<Observation, 'flowerName' | 'insectGroup' | 'insectName' | 'observedAt'>;

export interface ReportPhoto {
  caption: PhotoCaption;
  /** A square JPEG without metadata. */
  jpegBase64: string;
}

/** Everything that a report can show. It has no coordinates, memos or observer names. */
export interface ReportData {
  surveyName: string;
  summary: SurveySummary;
  /** What the insects of `orderedNetwork` are. */
  insectField: InsectField;
  orderedNetwork: OrderedNetwork;
  photos: ReportPhoto[];
}
