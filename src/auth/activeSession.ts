import { limitAsync } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, getApiFailure } from '@/api/apiError';
import type { AccessTokenProvider } from '@/api/authorizedClient';
import type { Clock } from '@/device/clock';
import type { SecureEntry } from './secureEntry';
import { isRefreshDue, isSessionExpired, type Session } from './session';

export interface ActiveSession extends AccessTokenProvider {
  store: StoreApi<Session>;
  selectHome(homeId: string): Promise<void>;
  /** False once the session has expired, was revoked or was ended. */
  isActive(): boolean;
  /** Throws an `ApiError` of kind `unauthorized` unless `isActive`. */
  assertActive(): void;
  /** Refuses every later request, and the result of a refresh that is in flight. */
  end(): void;
  deleteTokens(): Promise<void>;
}

interface ActiveSessionOptions {
  session: Session;
  entry: SecureEntry<Session>;
  clock: Clock;
  requestRefresh: (refreshToken: string) => Promise<Omit<Session, 'selectedHomeId'>>;
  /** The server answered 401 to a refresh. */
  onRevoked: () => void;
}

export function createActiveSession(options: ActiveSessionOptions): ActiveSession {
  const { entry, clock, requestRefresh, onRevoked } = options;
  const store = createStore(() => options.session);
  let pendingRefresh: Promise<string> | null = null;
  let hasEnded = false;

  function isActive(): boolean {
    return !hasEnded && !isSessionExpired(store.getState(), clock.now());
  }

  function assertActive(): void {
    if (!isActive())
      throw new ApiError({ kind: 'unauthorized', code: 'session_ended', message: '' });
  }

  /** Keeps a refresh, a change of home and the deletion from overwriting each other's entry. */
  const writeExclusively = limitAsync((write: () => Promise<void>) => write(), 1);

  // A token is stored before it is used, because its first use invalidates its predecessor.
  function updateSession(changes: Partial<Session>): Promise<void> {
    return writeExclusively(async () => {
      assertActive();
      await entry.write({ ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  async function rotateTokens(): Promise<string> {
    try {
      await updateSession(await requestRefresh(store.getState().refreshToken));
      return store.getState().accessToken;
    } catch (error) {
      if (!hasEnded && getApiFailure(error)?.kind === 'unauthorized') {
        hasEnded = true;
        onRevoked();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  async function getToken(isRefreshNeeded: boolean): Promise<string> {
    assertActive();
    if (isRefreshNeeded) pendingRefresh ??= rotateTokens();
    return pendingRefresh ?? store.getState().accessToken;
  }

  return {
    store,
    isActive,
    assertActive,
    getAccessToken: () => getToken(isRefreshDue(store.getState(), clock.now())),
    refreshAccessToken: (rejectedToken) => getToken(rejectedToken === store.getState().accessToken),
    selectHome: (homeId) => updateSession({ selectedHomeId: homeId }),
    end() {
      hasEnded = true;
    },
    deleteTokens: () => writeExclusively(entry.delete),
  };
}
