export const LICENCE_SECTION_KEYS = ['assets', 'packages', 'native'] as const;

export type LicenceSectionKey = (typeof LICENCE_SECTION_KEYS)[number];

export interface LicenceEntry {
  name: string;
  /** An SPDX expression where one exists. */
  licence: string;
  /** The full text, as indexes into `LicenceData.paragraphs`. */
  paragraphIndexes: number[];
}

/** The format of assets/licences.json. Most licences share their paragraphs, so each is stored once. */
export interface LicenceData {
  sections: Record<LicenceSectionKey, LicenceEntry[]>;
  paragraphs: string[];
}
