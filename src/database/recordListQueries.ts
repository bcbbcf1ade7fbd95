import type { Observation, ObservationFilter, RecordSortOrder } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { buildFilterClause, LOCAL_DATE_EXPRESSION } from './filterClause';
import { listObservationsByIds } from './observationRepository';
import { IN_JSON_ARRAY, queryIds } from './queryHelpers';

export const RECORD_PAGE_SIZE = 60;

/** Each order matches an index, so a page costs the same in a survey of any size. */
const SORT_ORDER_SQL: Record<RecordSortOrder, { orderBy: string; sectionKey: string; sectionName: string }> =
  {
    time: {
      orderBy: 'observed_at_epoch_ms DESC, rowid DESC',
      sectionKey: LOCAL_DATE_EXPRESSION,
      sectionName: LOCAL_DATE_EXPRESSION,
    },
    flower: {
      orderBy: 'flower_name_key, observed_at_epoch_ms DESC',
      sectionKey: 'flower_name_key',
      sectionName: 'flower_name',
    },
  };

export interface RecordListRequest {
  surveyId: string;
  filter: ObservationFilter;
  sortOrder: RecordSortOrder;
  /** The maximum number of records. */
  limit: number;
}

interface RecordSection {
  /** A local date, or the most frequent spelling of a flower name. */
  name: string;
  /** Includes the section's records beyond `limit`. */
  recordCount: number;
}

export type RecordListItem =
  | { type: 'section'; id: string; sortOrder: RecordSortOrder; name: string; recordCount: number | null }
  | { type: 'record'; id: string; observation: Observation };

export interface RecordList {
  items: RecordListItem[];
  hasMore: boolean;
}

export async function listObservationIds(
  sql: SqlConnection,
  surveyId: string,
  filter: ObservationFilter,
): Promise<string[]> {
  const { condition, parameters } = buildFilterClause(surveyId, filter);
  return queryIds(sql, `SELECT id FROM observations WHERE ${condition}`, parameters);
}

async function loadSections(
  sql: SqlConnection,
  request: RecordListRequest,
  sectionKeys: string[],
): Promise<Map<string, RecordSection>> {
  const { condition, parameters } = buildFilterClause(request.surveyId, request.filter);
  const { sectionKey, sectionName } = SORT_ORDER_SQL[request.sortOrder];
  const rows = await sql.getAll<RecordSection & { key: string }>(
    `SELECT ${sectionKey} AS key, ${sectionName} AS name, count(*) AS recordCount FROM observations
     WHERE ${condition} AND ${sectionKey} ${IN_JSON_ARRAY}
     GROUP BY key, name ORDER BY recordCount DESC, name DESC`,
    [...parameters, JSON.stringify(sectionKeys)],
  );
  const sections = new Map<string, RecordSection>();
  for (const { key, name, recordCount } of rows) {
    const section = sections.get(key) ?? { name, recordCount: 0 };
    sections.set(key, { name: section.name, recordCount: section.recordCount + recordCount });
  }
  return sections;
}

/** Loads the first `request.limit` records with section headers. Reads only the rows absent from `cache`, and adds them. */
export async function loadRecordList(
  sql: SqlConnection,
  request: RecordListRequest,
  cache: Map<string, Observation>,
): Promise<RecordList> {
  const { surveyId, filter, sortOrder, limit } = request;
  const { condition, parameters } = buildFilterClause(surveyId, filter);
  const { orderBy, sectionKey } = SORT_ORDER_SQL[sortOrder];
  const entries = await sql.getAll<{ id: string; key: string }>(
    `SELECT id, ${sectionKey} AS key FROM observations WHERE ${condition} ORDER BY ${orderBy} LIMIT ?`,
    [...parameters, limit],
  );
  const sections = await loadSections(sql, request, [...new Set(entries.map((entry) => entry.key))]);
  const uncachedIds = entries.map((entry) => entry.id).filter((id) => !cache.has(id));
  for (const observation of await listObservationsByIds(sql, uncachedIds)) {
    cache.set(observation.id, observation);
  }

  const items: RecordListItem[] = [];
  const listedKeys = new Set<string>();
  entries.forEach(({ id, key }, index) => {
    const section = sections.get(key);
    const observation = cache.get(id);
    if (section && key !== entries[index - 1]?.key) {
      // Records with different UTC offsets can interleave two dates. Only a date's first header has its count.
      const recordCount = listedKeys.has(key) ? null : section.recordCount;
      listedKeys.add(key);
      items.push({ type: 'section', id: `section:${id}`, sortOrder, name: section.name, recordCount });
    }
    if (observation) {
      items.push({ type: 'record', id, observation });
    }
  });
  return { items, hasMore: entries.length === limit };
}
