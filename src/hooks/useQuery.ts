import { useEffect, useState } from 'react';

import type { DatabaseTask } from '../database/database';
import { useAppRuntime } from './useAppRuntime';

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Runs `task`, which must be memoised, and runs it again after each change event (with `surveyId`, only after that
 * survey's events). The previous data stays until the new data arrives.
 */
export function useQuery<Data>(task: DatabaseTask<Data>, surveyId?: string): QueryState<Data> {
  const { database, changeEvents } = useAppRuntime();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  useEffect(() => {
    let isSubscribed = true;

    async function loadData(): Promise<void> {
      const nextState = await database.read(task).then(
        (data): QueryState<Data> => ({ status: 'ready', data }),
        (error): QueryState<Data> => ({ status: 'error', error, retry: loadData }),
      );
      if (isSubscribed) {
        setState(nextState);
      }
    }

    void loadData();
    const unsubscribe = changeEvents.subscribe((event) => {
      if (surveyId === undefined || event.surveyIds.includes(surveyId)) {
        void loadData();
      }
    });
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [database, changeEvents, task, surveyId]);

  return state;
}
