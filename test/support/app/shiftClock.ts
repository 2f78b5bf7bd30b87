import { milliseconds } from 'date-fns/milliseconds';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

/** Moves the phone's clock without running its timers, as if the app were suspended meanwhile. */
export function shiftClock(
  { clock }: FakeDependencies,
  duration: Parameters<typeof milliseconds>[0],
) {
  clock.setTime(new Date(clock.now().getTime() + milliseconds(duration)));
}
