import { useCallback, useState } from 'react';

import type { Draft } from '../../../types/capture';
import type { SqlConnection } from '../../../types/services';
import { useQuery, type QueryState } from '../../hooks/useQuery';
import { useAppSelector } from '../../hooks/useStore';
import { loadDraft } from '../../operations/drafts';

export interface LoadedDraft {
  /** As it was when the editor opened, plus a position fix that arrived later. Null when the record does not exist. */
  draft: Draft | null;
  isLocating: boolean;
}

export function useDraftQuery(observationId: string): QueryState<LoadedDraft> {
  const isLocating = useAppSelector((state) => state.capture.locatingIds.includes(observationId));
  // `isLocating` is part of the result, so that it changes in the same render as the position.
  const query = useQuery(
    useCallback(
      async (sql: SqlConnection) => ({ draft: await loadDraft(sql, observationId), isLocating }),
      [observationId, isLocating],
    ),
  );
  // Later results are ignored, so that saving or deleting does not change the editor while it closes.
  const [loaded, setLoaded] = useState<LoadedDraft | null>(null);
  if (query.status === 'ready' && query.data.isLocating !== loaded?.isLocating) {
    setLoaded({ ...query.data, draft: query.data.draft ?? loaded?.draft ?? null });
  }
  return loaded === null ? query : { status: 'ready', data: loaded };
}
