import type { InsectGroupKey } from './models';

export interface NetworkNode {
  /** The name key shared by every spelling of the name. */
  key: string;
  /** The most frequent spelling. */
  name: string;
  recordCount: number;
  /** An insect's most frequent bundled group; null for plants and for insects without one. */
  groupKey: InsectGroupKey | null;
}

export interface NetworkEdge {
  plantIndex: number;
  insectIndex: number;
  /** The number of records of this pair. */
  weight: number;
}

export interface Network {
  plants: NetworkNode[];
  insects: NetworkNode[];
  edges: NetworkEdge[];
  /** Records that match the filter but lack the flower name or the insect key. */
  excludedRecordCount: number;
}
