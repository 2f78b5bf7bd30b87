import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../backgroundTask';
import type { CrashReporter } from '../crashReporter';

/** A registered task keeps its first options, so a new interval needs a new name. */
const TASK_NAME = 'send-queued-services';
/** The shortest that either system accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function createExpoBackgroundTask(crashReporter: CrashReporter): BackgroundTask {
  return {
    define(runTask) {
      defineTask(TASK_NAME, async () => {
        try {
          await runTask();
          return BackgroundTaskResult.Success;
        } catch (error) {
          // expo-task-manager would write a thrown error's message to the system log.
          crashReporter.reportError(error, 'backgroundTask');
          return BackgroundTaskResult.Failed;
        }
      });
    },
    schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  };
}
