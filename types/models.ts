export const BEHAVIOURS = ['nectar', 'pollen', 'resting', 'other', 'unknown'] as const;
export const WEATHERS = ['sunny', 'cloudy', 'rain', 'other', 'unknown'] as const;
export const TIME_SOURCES = ['exif', 'capture', 'manual', 'manual-needed'] as const;
export const LOCATION_SOURCES = ['exif', 'device', 'manual', 'none'] as const;
export const INSECT_GROUP_KEYS = [
  'hymenoptera',
  'lepidoptera',
  'diptera',
  'coleoptera',
  'hemiptera',
  'other',
] as const;

export type Behaviour = (typeof BEHAVIOURS)[number];
export type Weather = (typeof WEATHERS)[number];
export type TimeSource = (typeof TIME_SOURCES)[number];
export type LocationSource = (typeof LOCATION_SOURCES)[number];
export type InsectGroupKey = (typeof INSECT_GROUP_KEYS)[number];

export interface Survey {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

/** `latitude` and `longitude` are both null or both numbers. */
export interface ObservationLocation {
  latitude: number | null;
  longitude: number | null;
  locationAccuracyM: number | null;
  locationSource: LocationSource;
}

export interface Observation extends ObservationLocation {
  id: string;
  surveyId: string;
  /** Relative to the documents directory. */
  photoPath: string;
  /** Local time with its UTC offset, in the fixed-width form `2026-05-17T10:42:00+09:00`. */
  observedAt: string;
  timeSource: TimeSource;
  flowerName: string;
  /** A label's Japanese display name, or the user's text. */
  insectGroup: string | null;
  insectName: string;
  behaviour: Behaviour;
  weather: Weather;
  memo: string;
  /** Empty when no observer name was set. */
  observerName: string;
  createdAt: string;
  updatedAt: string;
}

export type ObservationChanges = Partial<Omit<Observation, 'id' | 'photoPath' | 'createdAt' | 'updatedAt'>>;

export type NameField = 'flowerName' | 'insectName' | 'insectGroup';

/** The field that identifies an insect in the network. */
export type InsectField = Exclude<NameField, 'flowerName'>;

/** Conditions are combined with AND. An absent property or an empty array matches every record. */
export interface ObservationFilter {
  searchText?: string;
  /** Matches records in which `flowerName` or this field is empty. */
  incompleteField?: InsectField;
  /** Matches records in which neither `flowerName` nor this field is empty. */
  completeField?: InsectField;
  /** Name keys, as returned by `toNameKey`. */
  nameKeys?: Partial<Record<NameField, string>>;
  /** Inclusive bounds on the recorded local date, as `YYYY-MM-DD`. */
  startDate?: string;
  endDate?: string;
  behaviours?: Behaviour[];
  weathers?: Weather[];
}

export type RecordSortOrder = 'time' | 'flower';

export interface Suggestion {
  rank: number;
  label: InsectGroupKey;
  confidence: number;
  modelVersion: string;
}

export interface ClassifierLabel {
  key: InsectGroupKey;
  displayName: string;
  description: string;
}

export interface Settings {
  isHapticsEnabled: boolean;
  observerName: string;
  /** ISO time of the last archive that held every record with its position. */
  lastArchiveAt: string | null;
}
