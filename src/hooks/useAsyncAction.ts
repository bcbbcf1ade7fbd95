import { useCallback, useRef, useState } from 'react';

import { getUserMessage } from '../domain/errors';
import { useHaptics } from './useHaptics';

export interface AsyncAction {
  /** Runs `action` unless one is already running, so a double tap runs once. Never rejects. */
  run(action: () => Promise<unknown>): Promise<void>;
  isRunning: boolean;
  /** The Japanese message of the last failure. */
  errorMessage: string | null;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
  const playHaptic = useHaptics();
  // State updates after a render, which is too late for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const run = useCallback(
    async (action: () => Promise<unknown>) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      setErrorMessage(null);
      try {
        await action();
      } catch (error) {
        playHaptic('error');
        setErrorMessage(getUserMessage(error));
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [playHaptic],
  );
  const clearError = useCallback(() => setErrorMessage(null), []);

  return { run, isRunning, errorMessage, clearError };
}
