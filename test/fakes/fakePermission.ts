import type { PermissionStatus } from '@/device/permission';

export function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  let promptAnswer: PermissionStatus = 'granted';
  let promptCount = 0;
  return {
    getStatus: async () => status,
    async request() {
      if (status === 'askable') {
        promptCount += 1;
        status = promptAnswer;
      }
      return status;
    },
    setStatus(value: PermissionStatus) {
      status = value;
    },
    /** Sets the status that the system prompt leaves. The default is `granted`. */
    setPromptAnswer(value: PermissionStatus) {
      promptAnswer = value;
    },
    getPromptCount: () => promptCount,
  };
}
