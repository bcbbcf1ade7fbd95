import { createContext, useContext } from 'react';

import type { AppServices } from '../../types/services';
import type { AppRuntime } from '../operations/runtime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('useAppRuntime was called outside AppRuntimeContext');
  }
  return runtime;
}

export function useAppServices(): AppServices {
  return useAppRuntime().services;
}
