import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import type { Clock } from '@/device/clock';
import type { Fetch } from '@/device/network';
import type { Language } from '@/shared/model/primitives';
import { ApiError } from './apiError';
import { classifyFailure } from './classifyFailure';
import { REQUEST_TIMEOUT_MS } from './timeouts';

interface HttpClientOptions {
  serverUrl: string;
  fetch: Fetch;
  clock: Clock;
  getLanguage: () => Language;
  /** Returns the user's message for a 413 that has none of its own. */
  getTooLargeMessage: () => string;
  /** Receives the `Date` header of each valid response. A captive portal's clock is ignored. */
  onServerTime: (serverTime: Date) => void;
}

export interface HttpRequest<Result> {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  query?: Record<string, string | undefined>;
  body?: { contentType: string; data: string | Uint8Array };
  accessToken?: string;
  /** Covers the request and the whole response body. */
  timeoutMs?: number;
  /** An abort is a failure of kind `network`. */
  signal?: AbortSignal;
  /** Receives parsed JSON, the bytes of an image, or undefined for any other body. */
  responseSchema: z.ZodType<Result>;
}

export interface HttpClient {
  serverUrl: string;
  /** Rejects with an `ApiError`. */
  sendRequest<Result>(request: HttpRequest<Result>): Promise<Result>;
}

export function createJsonBody(value: unknown): HttpRequest<unknown>['body'] {
  return { contentType: 'application/json', data: JSON.stringify(value) };
}

function omitUndefined(values: Record<string, string | undefined>): Record<string, string> {
  return omitBy(values, isUndefined) as Record<string, string>;
}

async function readBody(response: Response): Promise<unknown> {
  if (response.headers.get('Content-Type')?.startsWith('image/')) {
    return new Uint8Array(await response.arrayBuffer());
  }
  const text = await response.text();
  const [, json] = attempt(() => JSON.parse(text));
  return json ?? undefined;
}

export function createHttpClient({
  serverUrl,
  fetch,
  clock,
  getLanguage,
  getTooLargeMessage,
  onServerTime,
}: HttpClientOptions): HttpClient {
  async function fetchWithBody(
    { method, path, query = {}, body, accessToken }: HttpRequest<unknown>,
    signal: AbortSignal,
  ): Promise<[Response, unknown]> {
    const queryString = new URLSearchParams(omitUndefined(query)).toString();
    const response = await fetch(`${serverUrl}${path}${queryString && `?${queryString}`}`, {
      method,
      signal,
      body: body?.data as BodyInit | undefined,
      // Following a captive portal's redirect would post personal data to the portal.
      redirect: 'error',
      headers: omitUndefined({
        'Accept-Language': getLanguage(),
        // The phone's HTTP cache is not encrypted, and it ignores the `cache` option.
        'Cache-Control': 'no-store',
        'Content-Type': body?.contentType,
        Authorization: accessToken && `Bearer ${accessToken}`,
      }),
    });
    return [response, await readBody(response)];
  }

  /** On a phone, an abort does not settle a stalled body, so `failRequest` also rejects. */
  function fetchWithTimeout(request: HttpRequest<unknown>): Promise<[Response, unknown]> {
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const cancelTimer = clock.startTimer(failRequest, request.timeoutMs ?? REQUEST_TIMEOUT_MS);

      function failRequest(): void {
        cancelTimer();
        controller.abort();
        reject(new ApiError({ kind: 'network' }));
      }

      if (request.signal?.aborted) return failRequest();
      request.signal?.addEventListener('abort', failRequest);
      fetchWithBody(request, controller.signal).finally(cancelTimer).then(resolve, failRequest);
    });
  }

  return {
    serverUrl,

    async sendRequest(request) {
      const [response, body] = await fetchWithTimeout(request);
      if (!response.ok) throw new ApiError(classifyFailure(response, body, getTooLargeMessage()));
      const result = request.responseSchema.safeParse(body);
      if (!result.success) throw new ApiError({ kind: 'network' });

      const serverTimeMs = Date.parse(response.headers.get('Date') ?? '');
      if (!Number.isNaN(serverTimeMs)) onServerTime(new Date(serverTimeMs));
      return result.data;
    },
  };
}
