import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { QueryState } from '../../hooks/useQuery';
import { createEventLoopYielder } from '../../operations/eventLoop';
import { loadNetworkView, type NetworkView, type NetworkViewRequest } from '../../operations/loadNetworkView';
import { CancellationError } from '../../operations/progress';

export type NetworkViewState = QueryState<NetworkView> | { status: 'ordering'; fraction: number };

/**
 * Loads the view each time the screen gains focus. Records change only on other screens, so a change event would
 * only start a layout that nobody sees.
 */
export function useNetworkView({ surveyId, insectField, filter }: NetworkViewRequest): NetworkViewState {
  const runtime = useAppRuntime();
  const [state, setState] = useState<NetworkViewState>({ status: 'loading' });
  const previousRef = useRef<NetworkView | null>(null);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      let yieldWhenDue: (() => Promise<void>) | undefined;

      // React renders this state only if the ordering yields, so a small network shows no progress bar.
      async function report(fraction: number): Promise<void> {
        if (!isCurrent) {
          throw new CancellationError();
        }
        setState({ status: 'ordering', fraction });
        yieldWhenDue ??= createEventLoopYielder();
        await yieldWhenDue();
      }

      async function loadView(): Promise<void> {
        const request = { surveyId, insectField, filter };
        const nextState = await loadNetworkView(runtime, request, previousRef.current, { report }).then(
          (data): NetworkViewState => ({ status: 'ready', data }),
          (error): NetworkViewState => ({ status: 'error', error, retry: loadView }),
        );
        if (isCurrent) {
          previousRef.current = nextState.status === 'ready' ? nextState.data : null;
          setState(nextState);
        }
      }

      void loadView();
      return () => {
        isCurrent = false;
      };
    }, [runtime, surveyId, insectField, filter]),
  );

  return state;
}
