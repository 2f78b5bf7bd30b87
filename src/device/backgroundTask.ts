export interface BackgroundTask {
  /**
   * Sets the work of the task. Call it synchronously while the entry file runs: the system can
   * start the app for this task alone, with no screen mounted.
   */
  define(runTask: () => Promise<void>): void;
  /** Asks the system to run the task periodically, every 15 minutes at best. Idempotent. */
  schedule(): Promise<void>;
}
