export type CancelTimer = () => void;

export interface Clock {
  now(): Date;
  /** Android pauses timers in the background, so a time that matters must also be stored. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
