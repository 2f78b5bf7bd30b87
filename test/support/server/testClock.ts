import { milliseconds } from 'date-fns/milliseconds';
import { FIXTURE_NOW } from '../fixtures/serviceFixtures';

/** Returns a clock that stands at `FIXTURE_NOW` until a test moves it. */
export function createTestClock() {
  let currentTime = FIXTURE_NOW;
  return {
    now: () => currentTime,
    setTime(time: Date | string) {
      currentTime = new Date(time);
    },
    advanceTime(duration: Parameters<typeof milliseconds>[0]) {
      currentTime = new Date(currentTime.getTime() + milliseconds(duration));
    },
  };
}
