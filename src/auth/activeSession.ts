import { noop } from 'es-toolkit/function';
import { limitAsync } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, getApiFailure } from '@/api/apiError';
import type { AccessTokenProvider } from '@/api/authorizedClient';
import { waitWithTimeout } from '@/api/timeouts';
import type { Clock } from '@/device/clock';
import type { SecureEntry } from './secureEntry';
import {
  createAgeCheckpoint,
  isAgeCheckpointDue,
  isRefreshDue,
  isSessionExpired,
  type RefreshedSession,
  type Session,
} from './session';

/** The splash screen can be waiting for this refresh. */
const EXPIRED_REFRESH_TIMEOUT_MS = 5000;

export interface ActiveSession extends AccessTokenProvider {
  store: StoreApi<Session>;
  selectHome(homeId: string): Promise<void>;
  /**
   * Resolves to false once the session has expired, was revoked or was ended. The device's clock
   * can be wrong, so an expired session first attempts a refresh.
   */
  checkValidity(): Promise<boolean>;
  /** Throws an `ApiError` of kind `unauthorized` once the session was revoked or ended. */
  assertActive(): void;
  /** Refuses every later request, and the result of a refresh that is in flight. */
  end(): void;
  deleteTokens(): Promise<void>;
}

interface ActiveSessionOptions {
  session: Session;
  entry: SecureEntry<Session>;
  clock: Clock;
  requestRefresh: (refreshToken: string) => Promise<RefreshedSession>;
  /** The server answered 401 to a refresh. */
  onRevoked: () => void;
}

export function createActiveSession(options: ActiveSessionOptions): ActiveSession {
  const { entry, clock, requestRefresh, onRevoked } = options;
  const store = createStore(() => options.session);
  let pendingRefresh: Promise<string> | null = null;
  let hasEnded = false;

  function assertActive(): void {
    if (hasEnded) throw new ApiError({ kind: 'unauthorized' });
  }

  /** Keeps concurrent updates and the deletion from overwriting each other's entry. */
  const writeExclusively = limitAsync((write: () => Promise<void>) => write(), 1);

  // A token is stored before it is used, because its first use invalidates its predecessor.
  function updateSession(getChanges: (session: Session) => Partial<Session>): Promise<void> {
    return writeExclusively(async () => {
      assertActive();
      const session = { ...store.getState(), ...getChanges(store.getState()) };
      await entry.write(session);
      store.setState(session);
    });
  }

  async function rotateTokens(): Promise<string> {
    try {
      const refreshedSession = await requestRefresh(store.getState().refreshToken);
      await updateSession(() => refreshedSession);
      return refreshedSession.accessToken;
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

  async function getToken({ isRefreshNeeded }: { isRefreshNeeded: boolean }): Promise<string> {
    assertActive();
    if (isRefreshNeeded) pendingRefresh ??= rotateTokens();
    return pendingRefresh ?? store.getState().accessToken;
  }

  async function checkValidity(): Promise<boolean> {
    if (isSessionExpired(store.getState(), clock.now())) {
      const refresh = getToken({ isRefreshNeeded: true }).catch(noop);
      await waitWithTimeout(refresh, clock, EXPIRED_REFRESH_TIMEOUT_MS);
    } else if (isAgeCheckpointDue(store.getState(), clock.now())) {
      // A full disk must not end the session.
      await updateSession((session) => ({
        ageCheckpoint: createAgeCheckpoint(session, clock.now()),
      })).catch(noop);
    }
    return !hasEnded && !isSessionExpired(store.getState(), clock.now());
  }

  return {
    store,
    checkValidity,
    assertActive,
    getAccessToken: () =>
      getToken({ isRefreshNeeded: isRefreshDue(store.getState(), clock.now()) }),
    refreshAccessToken: (rejectedToken) =>
      getToken({ isRefreshNeeded: rejectedToken === store.getState().accessToken }),
    selectHome: (homeId) => updateSession(() => ({ selectedHomeId: homeId })),
    end() {
      hasEnded = true;
    },
    deleteTokens: () => writeExclusively(entry.delete),
  };
}
