import { noop } from 'es-toolkit/function';

/**
 * Returns a function that runs `operation` one at a time. All calls made during a run share one
 * further run, so each call's promise covers a run that started after it.
 */
export function coalesceRuns(operation: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.catch(noop).then(() => {
        isRunWaiting = false;
        return operation();
      });
    }
    return lastRun;
  };
}
