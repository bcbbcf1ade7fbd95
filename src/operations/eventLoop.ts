const TIME_SLICE_MS = 50;

/**
 * Returns a function for a long loop to await on each iteration. Once per TIME_SLICE_MS it lets rendering and touch
 * events run, which awaiting a synchronous native call does not.
 */
export function createEventLoopYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
  };
}
