import { useCallback } from 'react';

import type { Survey } from '../../types/models';
import type { SqlConnection } from '../../types/services';
import { findSurvey } from '../database/surveyRepository';
import { useQuery } from './useQuery';

/** Returns null while loading and after the survey is deleted. */
export function useSurvey(surveyId: string): Survey | null {
  const query = useQuery(
    useCallback((sql: SqlConnection) => findSurvey(sql, surveyId), [surveyId]),
    surveyId,
  );
  return query.status === 'ready' ? query.data : null;
}
