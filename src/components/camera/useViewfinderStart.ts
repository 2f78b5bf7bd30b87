import { useEffect, useState } from 'react';
import { useDependencies } from '@/startup/runtimeHooks';

/** The time that each mount has to become ready. The last allows for a slow device. */
const READY_TIMEOUTS_MS = [1500, 1500, 8000];

interface ViewfinderStart {
  status: 'starting' | 'ready' | 'failed';
  /** The viewfinder's `key`. */
  attemptIndex: number;
  markReady: () => void;
  markFailed: () => void;
  restartViewfinder: () => void;
}

/** A viewfinder can stay black and report no error. Only a new mount recovers it. */
export function useViewfinderStart(): ViewfinderStart {
  const { clock } = useDependencies();
  const [status, setStatus] = useState<ViewfinderStart['status']>('starting');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const timeoutMs = READY_TIMEOUTS_MS[attemptIndex];

  useEffect(() => {
    if (status !== 'starting' || timeoutMs === undefined) return undefined;
    return clock.startTimer(() => setAttemptIndex(attemptIndex + 1), timeoutMs);
  }, [status, attemptIndex, timeoutMs, clock]);

  return {
    status: timeoutMs === undefined ? 'failed' : status,
    attemptIndex,
    markReady: () => setStatus('ready'),
    markFailed: () => setStatus('failed'),
    restartViewfinder: () => {
      setStatus('starting');
      setAttemptIndex(0);
    },
  };
}
