import type { Fetch } from '@/device/network';
import { createListeners } from './listeners';

interface RecordedRequest {
  method: string;
  url: string;
  /** The URL's path, without the query. */
  path: string;
  /** Absent for a binary body, so that the recorder keeps no image in memory. */
  body?: string;
}

export function createFakeNetwork(sendRequest: Fetch, isInitiallyOnline: boolean) {
  const listeners = createListeners<boolean>();
  /** Every attempt, offline ones included. */
  const requests: RecordedRequest[] = [];
  let isOnline = isInitiallyOnline;

  function assertOnline() {
    if (!isOnline) throw new Error('fetch failed: the fake network is offline');
  }

  return {
    requests,
    isOnline: async () => isOnline,
    subscribe: listeners.subscribe,

    setOnline(value: boolean) {
      isOnline = value;
      listeners.emit(value);
    },

    /** Going offline during a request loses the response, not the request. */
    async fetch(url: string, init: RequestInit) {
      requests.push({
        method: init.method ?? 'GET',
        url,
        path: new URL(url).pathname,
        body: typeof init.body === 'string' ? init.body : undefined,
      });
      assertOnline();
      const response = await sendRequest(url, init);
      assertOnline();
      return response;
    },
  };
}
