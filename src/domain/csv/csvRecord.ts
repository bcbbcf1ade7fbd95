import type { Observation, Suggestion } from '../../../types/models';

/** A record with everything that a CSV row shows. Its names have their preferred spelling. */
export interface CsvRecord extends Observation {
  surveyName: string;
  suggestions: Suggestion[];
}
