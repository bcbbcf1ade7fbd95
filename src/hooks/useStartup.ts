import { useEffect, useState } from 'react';

import type { AppServices } from '../../types/services';
import { cleanUpEarlierLaunches } from '../operations/cleanUpEarlierLaunches';
import { recoverPendingPick } from '../operations/recoverPendingPick';
import type { AppRuntime } from '../operations/runtime';
import { startApp } from '../operations/startApp';

export type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown; retry(): void }
  | { status: 'ready'; runtime: AppRuntime };

export function useStartup(services: AppServices): StartupState {
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    async function launchApp(): Promise<void> {
      let runtime: AppRuntime;
      try {
        runtime = await startApp(services);
      } catch (error) {
        setState({ status: 'failed', error, retry: retryLaunch });
        return;
      }
      setState({ status: 'ready', runtime });
      await recoverPendingPick(runtime);
      await cleanUpEarlierLaunches(runtime);
    }

    function retryLaunch(): void {
      setState({ status: 'starting' });
      void launchApp();
    }

    void launchApp();
  }, [services]);

  return state;
}
