import { useCallback, useMemo } from 'react';

import type { SqlConnection } from '../../types/services';
import type { DictionaryField } from '../data/dictionary/types';
import { listNameVariants } from '../database/nameQueries';
import { buildNameIndex, type NameCandidate } from '../domain/autocomplete';
import { useQuery } from './useQuery';

/** Returns null until the survey's names have loaded. If the query fails, the index holds only the dictionary. */
export function useNameIndex(field: DictionaryField, surveyId: string): NameCandidate[] | null {
  const loadNames = useCallback(
    (sql: SqlConnection) => listNameVariants(sql, surveyId, field),
    [surveyId, field],
  );
  const query = useQuery(loadNames, surveyId);
  return useMemo(
    () =>
      query.status === 'loading' ? null : buildNameIndex(field, query.status === 'ready' ? query.data : []),
    [field, query],
  );
}
