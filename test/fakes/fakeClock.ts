import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { minBy } from 'es-toolkit/array';

/** Time passes only in `advance`. Timers follow elapsed time, as they do on a phone. */
export function createFakeClock(startTime: Date) {
  const timers = new Set<{ callback: () => void; dueAtMs: number }>();
  let originMs = startTime.getTime();
  let elapsedMs = 0;

  const findDueTimer = (endMs: number) =>
    minBy(
      [...timers].filter((timer) => timer.dueAtMs <= endMs),
      (timer) => timer.dueAtMs,
    );

  return {
    now: () => new Date(originMs + elapsedMs),

    startTimer(callback: () => void, delayMs: number) {
      const timer = { callback, dueAtMs: elapsedMs + Math.max(0, delayMs) };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Runs each timer that falls due, in order, and the promise callbacks that follow from it. */
    async advance(durationMs: number) {
      const endMs = elapsedMs + durationMs;
      await yieldToEventLoop();
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueAtMs;
        timer.callback();
        await yieldToEventLoop();
      }
      elapsedMs = endMs;
    },

    /** Changes the date as a user does in the system settings. No timer runs. */
    setTime(time: Date) {
      originMs = time.getTime() - elapsedMs;
    },

    listTimerDelaysMs: () => [...timers].map((timer) => timer.dueAtMs - elapsedMs),
  };
}
