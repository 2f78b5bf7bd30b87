import type { CancelTimer, Clock } from '@/device/clock';

/** Leaves 100 ms for the write itself, so that a change is stored within 500 ms. */
const AUTOSAVE_DELAY_MS = 400;
export const AUTOSAVE_RETRY_DELAY_MS = 2000;

/** `saved` holds only while every change is stored. `failed` lasts until a write succeeds. */
export type SaveState = 'saved' | 'saving' | 'failed';

interface AutosaveOptions {
  clock: Clock;
  /** Stores the latest state. It is never called while an earlier call is pending. */
  writeChanges: () => Promise<void>;
  onStateChange: (state: SaveState) => void;
  /** Called for the first failure of a series, not for its retries. */
  onError: (error: unknown) => void;
}

interface Autosave {
  markChanged: () => void;
  /** Writes now. Returns whether every change made before the call is stored. */
  flushChanges: () => Promise<boolean>;
  /** Starts no further write. Changes that are not stored yet are discarded. */
  stopSaving: () => void;
}

export function createAutosave({
  clock,
  writeChanges,
  onStateChange,
  onError,
}: AutosaveOptions): Autosave {
  let state: SaveState = 'saved';
  let revision = 0;
  let savedRevision = 0;
  let isStopped = false;
  let cancelTimer: CancelTimer | null = null;
  let lastWrite = Promise.resolve(true);

  function setState(nextState: SaveState): void {
    if (nextState === state) return;
    state = nextState;
    onStateChange(state);
  }

  /** A running timer is kept: restarting it would postpone the write during continuous typing. */
  function scheduleFlush(delayMs: number): void {
    if (!isStopped) cancelTimer ??= clock.startTimer(() => void flushChanges(), delayMs);
  }

  function cancelScheduledFlush(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  async function writeLatestRevision(): Promise<boolean> {
    if (savedRevision === revision) return true;
    if (isStopped) return false;
    const writtenRevision = revision;
    try {
      await writeChanges();
    } catch (error) {
      if (state !== 'failed') onError(error);
      setState('failed');
      scheduleFlush(AUTOSAVE_RETRY_DELAY_MS);
      return false;
    }
    savedRevision = writtenRevision;
    setState(savedRevision === revision ? 'saved' : 'saving');
    return true;
  }

  function flushChanges(): Promise<boolean> {
    cancelScheduledFlush();
    lastWrite = lastWrite.then(writeLatestRevision);
    return lastWrite;
  }

  return {
    flushChanges,
    markChanged: () => {
      revision += 1;
      if (state === 'saved') setState('saving');
      scheduleFlush(AUTOSAVE_DELAY_MS);
    },
    stopSaving: () => {
      isStopped = true;
      cancelScheduledFlush();
    },
  };
}
