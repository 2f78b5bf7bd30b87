import { Mutex } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AuthApi } from '@/api/authApi';
import type { HttpClient } from '@/api/httpClient';
import { createActiveSession } from '@/auth/activeSession';
import type { SignInResult } from '@/auth/authenticator';
import { createLockedAccounts, type LockedAccount } from '@/auth/lockedAccounts';
import { createSecureEntry } from '@/auth/secureEntry';
import {
  createRefreshedSession,
  type RefreshedSession,
  type Session,
  sessionSchema,
} from '@/auth/session';
import {
  classifyDatabaseFailure,
  createUserDatabases,
  type DatabaseFailure,
} from '@/auth/userDatabases';
import { deleteAllOfficeData } from '@/db/cacheRetention';
import type { AppDependencies } from '@/device/appDependencies';
import type { SessionResponse } from '@/shared/contract/auth';
import { signOutUser } from './signOutUser';
import { startUserRuntime, type UserRuntime } from './userRuntime';

export type AccountState =
  | { status: 'starting' }
  /** The secure store is unavailable. The next `checkSession` tries again. */
  | { status: 'failed' }
  | { status: 'signed_out'; lockedAccounts: LockedAccount[] }
  | { status: 'signed_in'; userRuntime: UserRuntime };

/** Decides who is signed in. Its operations run one at a time, in call order. */
export interface AccountManager {
  store: StoreApi<AccountState>;
  /** Restores the stored session, and ends it if it is no longer valid. Never rejects. */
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

  const addTimestamps = (response: SessionResponse): RefreshedSession =>
    createRefreshedSession(response, clock.now(), getClockOffsetMs());

  async function setSignedOut(): Promise<void> {
    const accounts = await lockedAccounts.listAccounts();
    store.setState({ status: 'signed_out', lockedAccounts: accounts }, true);
  }

  async function setSignedIn(userRuntime: UserRuntime): Promise<void> {
    await lockedAccounts.removeAccount(userRuntime.session.store.getState().user.id);
    store.setState({ status: 'signed_in', userRuntime }, true);
  }

  /**
   * A database that does not open locks its account. The stored tokens stay, because the failure
   * can be temporary and a new sign-in needs a connection.
   */
  async function openAccount(storedSession: Session): Promise<UserRuntime | DatabaseFailure> {
    const { user } = storedSession;
    const session = createActiveSession({
      session: storedSession,
      clock,
      entry: sessionEntry,
      requestRefresh: (refreshToken) => authApi.refreshSession(refreshToken).then(addTimestamps),
      onRevoked: () => void checkSession(),
    });
    try {
      const database = await databases.openDatabase(user.id);
      return await startUserRuntime({ dependencies, httpClient, database, session });
    } catch (error) {
      reportError(error);
      const reason = classifyDatabaseFailure(error);
      await lockedAccounts.addAccount(user, { reason, unsentCount: 0 });
      await setSignedOut();
      return reason;
    }
  }

  /** Ends the session and deletes the office's data. The user's own services stay. */
  async function lockAccount({ session, services, database, stop }: UserRuntime): Promise<void> {
    stop();
    await deleteAllOfficeData(database).catch(reportError);
    const unsentCount = (await services.listUnsent()).length;
    const { user } = session.store.getState();
    await lockedAccounts.addAccount(user, { reason: 'session_ended', unsentCount });
    await session.deleteTokens();
    await setSignedOut();
  }

  /** Entries outlive their database after its removal and, on iOS, after an uninstall. */
  async function deleteOrphanedEntries(): Promise<void> {
    const session = await sessionEntry.read();
    if (session && !(await databases.hasDatabase(session.user.id))) await sessionEntry.delete();
    for (const { userId } of await lockedAccounts.listAccounts()) {
      if (!(await databases.hasDatabase(userId))) await lockedAccounts.removeAccount(userId);
    }
  }

  async function restoreSession(): Promise<void> {
    await deleteOrphanedEntries();
    const session = await sessionEntry.read();
    if (!session) return setSignedOut();
    const userRuntime = await openAccount(session);
    if (typeof userRuntime === 'string') return;
    if (await userRuntime.session.checkValidity()) await setSignedIn(userRuntime);
    else await lockAccount(userRuntime);
  }

  function checkSession(): Promise<void> {
    return runExclusively(async () => {
      const state = store.getState();
      try {
        if (state.status !== 'signed_in') return await restoreSession();
        const isValid = await state.userRuntime.session.checkValidity();
        if (!isValid) await lockAccount(state.userRuntime);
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
    const userRuntime = await openAccount({ ...addTimestamps(response), selectedHomeId });
    if (typeof userRuntime === 'string') return userRuntime;
    try {
      await Promise.all(response.homes.map(({ id }) => userRuntime.cache.refreshRuleSet(id)));
      await userRuntime.cacheStore.getState().reloadCache();
      await sessionEntry.write(userRuntime.session.store.getState());
      await setSignedIn(userRuntime);
      return 'signed_in';
    } catch (error) {
      userRuntime.stop();
      throw error;
    }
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
        await deleteOrphanedEntries();
        await setSignedOut();
      }),
  };
}
