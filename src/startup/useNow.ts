import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useDependencies } from './runtimeHooks';

/** Returns the time, updated at the start of each minute and when the app returns to the front. */
export function useNow(): Date {
  const { clock, lifecycle } = useDependencies();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => lifecycle.subscribe(() => setNow(clock.now())), [clock, lifecycle]);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    return clock.startTimer(() => setNow(clock.now()), delayMs);
  }, [clock, now]);

  return now;
}
