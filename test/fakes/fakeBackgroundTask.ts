export function createFakeBackgroundTask() {
  let runTask: (() => Promise<void>) | null = null;
  let isScheduled = false;
  return {
    define(task: () => Promise<void>) {
      runTask = task;
    },
    async schedule() {
      isScheduled = true;
    },
    isScheduled: () => isScheduled,
    /** Runs the task as the operating system does. */
    async run() {
      if (!runTask) throw new Error('backgroundTask.define was not called');
      await runTask();
    },
  };
}
