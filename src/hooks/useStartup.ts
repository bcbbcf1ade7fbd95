import { useEffect, useState } from 'react';

import type { AppServices } from '../../types/services';
import { cleanUpEarlierLaunches } from '../operations/cleanUpEarlierLaunches';
import { deletePendingPhotos } from '../operations/photoCleanup';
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
      await cleanUpEarlierLaunches(runtime);
      setState({ status: 'ready', runtime });
      await deletePendingPhotos(runtime);
    }

    function retryLaunch(): void {
      setState({ status: 'starting' });
      void launchApp();
    }

    void launchApp();
  }, [services]);

  return state;
}
