import { createNativeModule } from './createNativeModule';

const EVENT_NAME = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

/** The options of each task that the system knows, by task name. */
export const registeredTasks = new Map<string, { minimumInterval: number }>();
let reportResult: (result: unknown) => void;

beforeEach(() => registeredTasks.clear());

export const backgroundTaskModules = {
  ExpoTaskManager: createNativeModule({
    EVENT_NAME,
    isTaskRegisteredAsync: async (taskName: string) => registeredTasks.has(taskName),
    async notifyTaskFinishedAsync(_taskName: string, { result }: { result: unknown }) {
      reportResult(result);
    },
  }),
  ExpoBackgroundTask: createNativeModule({
    getStatusAsync: async () => STATUS_AVAILABLE,
    async registerTaskAsync(taskName: string, options: { minimumInterval: number }) {
      registeredTasks.set(taskName, options);
    },
  }),
};

/** Starts a task as the system does, and resolves to the result that JavaScript reports. */
export function runBackgroundTask(taskName: string) {
  return new Promise((resolve) => {
    reportResult = resolve;
    backgroundTaskModules.ExpoTaskManager.emit(EVENT_NAME, { executionInfo: { taskName } });
  });
}
