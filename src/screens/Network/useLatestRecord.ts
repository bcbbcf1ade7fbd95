import { useCallback } from 'react';

import type { Observation, ObservationFilter } from '../../../types/models';
import type { SqlConnection } from '../../../types/services';
import { findLatestRecord } from '../../database/networkQueries';
import { useQuery } from '../../hooks/useQuery';

/** `filter` must be memoised. Returns null while loading and when no record matches. */
export function useLatestRecord(
  surveyId: string,
  filter?: ObservationFilter,
): Pick<Observation, 'photoPath' | 'observedAt'> | null {
  const query = useQuery(
    useCallback((sql: SqlConnection) => findLatestRecord(sql, surveyId, filter), [surveyId, filter]),
    surveyId,
  );
  return query.status === 'ready' ? query.data : null;
}
