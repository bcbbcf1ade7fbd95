import { useCallback, useEffect, useRef, useState } from 'react';

import { createEventLoopYielder } from '../operations/eventLoop';
import { CancellationError, type Progress } from '../operations/progress';
import { useAppServices } from './useAppRuntime';

export interface ProgressTracker {
  /** Runs `task`, and returns null when it ends with CancellationError. Unmounting cancels it. */
  track<Result>(task: (progress: Progress) => Promise<Result>): Promise<Result | null>;
  /** Null unless a task is running. `fraction` is absent until the task's first report. */
  status: { fraction?: number } | null;
  cancel(): void;
}

export function useProgress(): ProgressTracker {
  const [status, setStatus] = useState<ProgressTracker['status']>(null);
  const isCancelledRef = useRef(false);
  const { keepScreenAwake } = useAppServices();
  const isRunning = status !== null;

  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning, keepScreenAwake]);

  const cancel = useCallback(() => {
    isCancelledRef.current = true;
  }, []);
  useEffect(() => cancel, [cancel]);

  const track = useCallback(async <Result>(task: (progress: Progress) => Promise<Result>) => {
    const yieldWhenDue = createEventLoopYielder();
    let shownPercent: number | null = null;

    async function report(fraction: number): Promise<void> {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) {
        shownPercent = percent;
        setStatus({ fraction });
      }
      await yieldWhenDue();
      if (isCancelledRef.current) {
        throw new CancellationError();
      }
    }

    isCancelledRef.current = false;
    setStatus({});
    try {
      return await task({ report });
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    } finally {
      setStatus(null);
    }
  }, []);

  return { track, status, cancel };
}
