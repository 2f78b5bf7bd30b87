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
        if (getApiFailure(error)?.kind !== 'unauthorized') throw error;
        const refreshedToken = await tokenProvider.refreshAccessToken(accessToken);
        return httpClient.sendRequest({ ...request, accessToken: refreshedToken });
      }
    },
  };
}
