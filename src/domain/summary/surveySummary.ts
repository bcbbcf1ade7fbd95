import type { InsectGroupKey } from '../../../types/models';

export interface NameCount {
  /** The name key. */
  key: string;
  name: string;
  recordCount: number;
}

export interface GroupCount extends NameCount {
  /** Null for a group that the user typed. */
  groupKey: InsectGroupKey | null;
}

export interface HourCount {
  /** 0 to 23. */
  hour: number;
  recordCount: number;
}

export interface DayCount {
  /** `YYYY-MM-DD` */
  date: string;
  recordCount: number;
}

/** Hours and days are those of the recorded local time. */
export interface SurveySummary {
  totals: { recordCount: number; flowerCount: number; insectCount: number };
  /** By descending count. */
  groups: GroupCount[];
  /** By descending count. */
  flowers: NameCount[];
  /** Ascending; only hours with records. */
  hours: HourCount[];
  /** Ascending; only days with records. */
  days: DayCount[];
  /** Records whose time is a guess that the user has not confirmed. */
  unconfirmedTimeCount: number;
}
