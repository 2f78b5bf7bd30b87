import { Mutex } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthApi } from '@/api/authApi';
import type { HttpClient } from '@/api/httpClient';
import { createActiveSession } from '@/auth/activeSession';
import type { SignInResult } from '@/auth/authenticator';
import { createLockedAccounts, type LockedAccount } from '@/auth/lockedAccounts';
import { createSecureEntry } from '@/auth/secureEntry';
import { type Session, sessionSchema } from '@/auth/session';
import { createUserDatabases } from '@/auth/userDatabases';
import { deleteAllOfficeData } from '@/db/cacheRetention';
import type { AppDependencies } from '@/device/appDependencies';
import type { SessionResponse } from '@/shared/contract/auth';
import { signOutUser } from './signOutUser';
import { createUserRuntime, type UserRuntime } from './userRuntime';

export type AccountState =
  | { status: 'starting' }
  /** The secure store or the database could not be read. Nothing was changed. */
  | { status: 'failed' }
  | { status: 'signed_out'; lockedAccounts: LockedAccount[] }
  | { status: 'signed_in'; userRuntime: UserRuntime };

/** Decides who is signed in. Its operations run one at a time, in call order. */
export interface AccountManager {
  store: StoreApi<AccountState>;
  /** Restores the stored session, and ends it if it has expired. Makes no request. */
  checkSession(): Promise<void>;
  /** Signs in once the rule set of every home is cached. Rejects with an `ApiError`. */
  startSession(response: SessionResponse): Promise<SignInResult>;
  /** Resolves to false, with nothing changed, when a service is unsent and is not discarded. */
  signOut(options: { discardUnsent: boolean }): Promise<boolean>;
  removeLockedAccount(userId: string): Promise<void>;
}

interface AccountManagerOptions {
  dependencies: AppDependencies;
  httpClient: HttpClient;
  authApi: AuthApi;
  getClockOffsetMs: () => number;
}

export function createAccountManager(options: AccountManagerOptions): AccountManager {
  const { dependencies, httpClient, authApi, getClockOffsetMs } = options;
  const { clock, crashReporter, secureStore } = dependencies;
  const store = createStore<AccountState>(() => ({ status: 'starting' }));
  const sessionEntry = createSecureEntry(secureStore, 'session', sessionSchema);
  const databases = createUserDatabases(dependencies);
  const lockedAccounts = createLockedAccounts(secureStore);
  const mutex = new Mutex();

  const runExclusively = <Result>(operation: () => Promise<Result>): Promise<Result> =>
    mutex
      .acquire()
      .then(operation)
      .finally(() => mutex.release());
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'session');

  function addTimestamps(response: SessionResponse): Omit<Session, 'selectedHomeId'> {
    return { ...response, refreshedAtMs: clock.now().getTime(), clockOffsetMs: getClockOffsetMs() };
  }

  async function setSignedOut(): Promise<void> {
    const accounts = await lockedAccounts.listAccounts();
    store.setState({ status: 'signed_out', lockedAccounts: accounts }, true);
  }

  /** Resolves to null, and locks the account, when the key of its database is lost. */
  async function openUserRuntime(session: Session): Promise<UserRuntime | null> {
    const database = await databases.openDatabase(session.user.id);
    if (!database) {
      await lockedAccounts.addAccount(session.user, { reason: 'key_lost', unsentCount: 0 });
      await sessionEntry.delete();
      await setSignedOut();
      return null;
    }
    const activeSession = createActiveSession({
      session,
      clock,
      entry: sessionEntry,
      requestRefresh: (refreshToken) => authApi.refreshSession(refreshToken).then(addTimestamps),
      onRevoked: () => void checkSession(),
    });
    return createUserRuntime({ dependencies, httpClient, database, session: activeSession });
  }

  /** Ends the session and deletes the office's data. The user's own services stay. */
  async function lockAccount({ session, services, database, stop }: UserRuntime): Promise<void> {
    stop();
    const unsentCount = (await services.listUnsent()).length;
    const { user } = session.store.getState();
    await lockedAccounts.addAccount(user, { reason: 'session_ended', unsentCount });
    await deleteAllOfficeData(database).catch(reportError);
    await session.deleteTokens();
    await setSignedOut();
  }

  async function restoreUserRuntime(): Promise<UserRuntime | null> {
    const session = await sessionEntry.read();
    if (session && (await databases.hasDatabase(session.user.id))) {
      const userRuntime = await openUserRuntime(session);
      await userRuntime?.cacheStore.getState().reloadCache();
      return userRuntime;
    }
    // The iOS keychain survives an uninstall, so its entries can outlive their databases.
    if (session) await sessionEntry.delete();
    for (const { userId } of await lockedAccounts.listAccounts()) {
      if (!(await databases.hasDatabase(userId))) await lockedAccounts.removeAccount(userId);
    }
    await setSignedOut();
    return null;
  }

  function checkSession(): Promise<void> {
    return runExclusively(async () => {
      const state = store.getState();
      if (state.status === 'signed_out') return;
      try {
        const userRuntime =
          state.status === 'signed_in' ? state.userRuntime : await restoreUserRuntime();
        if (!userRuntime) return;
        if (!userRuntime.session.isActive()) await lockAccount(userRuntime);
        else if (state.status !== 'signed_in')
          store.setState({ status: 'signed_in', userRuntime }, true);
      } catch (error) {
        reportError(error);
        store.setState({ status: 'failed' }, true);
      }
    });
  }

  async function startSession(response: SessionResponse): Promise<SignInResult> {
    if (store.getState().status === 'signed_in') return 'cancelled';
    const [firstHome, secondHome] = response.homes;
    if (!firstHome) return 'no_home';
    const selectedHomeId = secondHome ? null : firstHome.id;
    const userRuntime = await openUserRuntime({ ...addTimestamps(response), selectedHomeId });
    if (!userRuntime) return 'key_lost';
    try {
      await Promise.all(response.homes.map(({ id }) => userRuntime.cache.refreshRuleSet(id)));
      await userRuntime.cacheStore.getState().reloadCache();
      await sessionEntry.write(userRuntime.session.store.getState());
      await lockedAccounts.removeAccount(response.user.id);
    } catch (error) {
      userRuntime.stop();
      throw error;
    }
    store.setState({ status: 'signed_in', userRuntime }, true);
    return 'signed_in';
  }

  async function signOut(discardUnsent: boolean): Promise<boolean> {
    const state = store.getState();
    if (state.status !== 'signed_in') return true;
    if (!discardUnsent && (await state.userRuntime.services.listUnsent()).length > 0) return false;
    await signOutUser(state.userRuntime, authApi, dependencies);
    await setSignedOut();
    return true;
  }

  return {
    store,
    checkSession,
    startSession: (response) => runExclusively(() => startSession(response)),
    signOut: ({ discardUnsent }) => runExclusively(() => signOut(discardUnsent)),
    removeLockedAccount: (userId) =>
      runExclusively(async () => {
        if (store.getState().status !== 'signed_out') return;
        await databases.deleteDatabase(userId);
        await lockedAccounts.removeAccount(userId);
        await setSignedOut();
      }),
  };
}
