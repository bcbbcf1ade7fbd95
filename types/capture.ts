import type { LocationSource, Observation, Suggestion } from './models';

export type PhotoSource = 'camera' | 'library';

/** The values that "save and continue" copies to the next record. */
export type CarryOver = Pick<Observation, 'flowerName' | 'weather'>;

/** The survey and initial values of the record that a photo starts. */
export interface CaptureTarget {
  surveyId: string;
  carryOver?: CarryOver;
}

/** The text of the coordinate fields, and where it came from. */
export interface PositionInput {
  latitudeText: string;
  longitudeText: string;
  accuracyM: number | null;
  source: LocationSource;
}

type EditableField =
  | 'surveyId'
  | 'observedAt'
  | 'timeSource'
  | 'flowerName'
  | 'insectGroup'
  | 'insectName'
  | 'behaviour'
  | 'weather'
  | 'memo';

/** Only the fields that the user has touched, with text exactly as typed. */
export interface RecordEdits extends Partial<Pick<Observation, EditableField>> {
  position?: PositionInput;
  suggestions?: Suggestion[];
}

/**
 * What the editor shows: `edits` over `observation` and `suggestions`. The user writes only `edits` and a position
 * fix writes only `observation`, so neither can overwrite the other.
 */
export interface Draft {
  observation: Observation;
  suggestions: Suggestion[];
  edits: RecordEdits;
  /** Null when `observation` is already saved. */
  origin: { source: PhotoSource; carryOver?: CarryOver } | null;
}
