/** Ends an operation that the user cancelled. */
export class CancellationError extends Error {
  constructor() {
    super('the operation was cancelled');
  }
}

export interface Progress {
  /**
   * Reports the completed `fraction` (0 to 1) and lets the UI run, so a long loop awaits it on each iteration.
   * Rejects with CancellationError once the user has cancelled.
   */
  report(fraction: number): Promise<void>;
}

/** Returns the progress of a step that takes up the fractions from `start` to `end` of `parent`. */
export function createStepProgress(parent: Progress, start: number, end: number): Progress {
  return { report: (fraction) => parent.report(start + (end - start) * fraction) };
}
