import { useCallback, useEffect, useState } from 'react';

import type { Observation, ObservationFilter, RecordSortOrder } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { loadRecordList, RECORD_PAGE_SIZE, type RecordList } from '../database/recordListQueries';
import { useAppRuntime } from './useAppRuntime';
import { useQuery, type QueryState } from './useQuery';

interface PagedRecordList {
  query: QueryState<RecordList>;
  loadNextPage(): void;
}

/** Loads records a page at a time. A change event rereads only the changed rows. `filter` must be memoised. */
export function useRecordList(
  surveyId: string,
  filter: ObservationFilter,
  sortOrder: RecordSortOrder,
): PagedRecordList {
  const { changeEvents } = useAppRuntime();
  const [cache] = useState(() => new Map<string, Observation>());
  const [paging, setPaging] = useState({ filter, sortOrder, limit: RECORD_PAGE_SIZE });
  const limit = paging.filter === filter && paging.sortOrder === sortOrder ? paging.limit : RECORD_PAGE_SIZE;

  useEffect(
    () => changeEvents.subscribe((event) => event.observationIds.forEach((id) => cache.delete(id))),
    [changeEvents, cache],
  );
  const query = useQuery(
    useCallback(
      (sql: SqlConnection) => loadRecordList(sql, { surveyId, filter, sortOrder, limit }, cache),
      [surveyId, filter, sortOrder, limit, cache],
    ),
    surveyId,
  );

  function loadNextPage(): void {
    if (query.status === 'ready' && query.data.hasMore) {
      setPaging({ filter, sortOrder, limit: limit + RECORD_PAGE_SIZE });
    }
  }

  return { query, loadNextPage };
}
