import { noop } from 'es-toolkit/function';
import { HOME_FORBIDDEN_CODE } from '@/shared/contract/common';
import { getApiFailure } from './apiError';
import type { HttpClient } from './httpClient';

/** Both methods reject with an `ApiError`, of kind `unauthorized` once the session has ended. */
export interface AccessTokenProvider {
  getAccessToken(): Promise<string>;
  /** Resolves to a newer token than `rejectedToken`, for which the server answered 401. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** Adds the access token to each request, and repeats a request once after a 401. */
export function createAuthorizedClient(
  httpClient: HttpClient,
  tokenProvider: AccessTokenProvider,
): HttpClient {
  return {
    serverUrl: httpClient.serverUrl,

    async sendRequest(request) {
      const accessToken = await tokenProvider.getAccessToken();
      try {
        return await httpClient.sendRequest({ ...request, accessToken });
      } catch (error) {
        const failure = getApiFailure(error);
        if (failure?.kind === 'refused' && failure.code === HOME_FORBIDDEN_CODE) {
          // A refresh also updates the session's list of homes.
          await tokenProvider.refreshAccessToken(accessToken).catch(noop);
        }
        if (failure?.kind !== 'unauthorized') throw error;
        const refreshedToken = await tokenProvider.refreshAccessToken(accessToken);
        return httpClient.sendRequest({ ...request, accessToken: refreshedToken });
      }
    },
  };
}
