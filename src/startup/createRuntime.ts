import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAuthApi } from '@/api/authApi';
import { createHttpClient } from '@/api/httpClient';
import { type Authenticator, createAuthenticator } from '@/auth/authenticator';
import type { AppDependencies } from '@/device/appDependencies';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/shared/model/primitives';
import {
  createPreferencesStore,
  type PreferencesState,
  resolveLanguage,
} from '@/stores/preferencesStore';
import { type AccountManager, createAccountManager } from './accountManager';

interface ConnectionState {
  /** The system's view, which is only a hint. */
  isOnline: boolean;
  /** The server's time minus the device's. Null until the server answers. */
  clockOffsetMs: number | null;
}

/** The app without its screens. A process has one, for the foreground and the background task. */
export interface Runtime {
  dependencies: AppDependencies;
  i18n: I18n;
  preferencesStore: StoreApi<PreferencesState>;
  connectionStore: StoreApi<ConnectionState>;
  accounts: AccountManager;
  authenticator: Authenticator;
  /** Resolves once the preferences and the stored session are read. */
  whenStarted: Promise<unknown>;
  /** Checks the session, sends what is due and refreshes the cache. Never rejects. */
  runSync(options?: { skipBackoff: boolean }): Promise<void>;
}

export function createRuntime(dependencies: AppDependencies): Runtime {
  const { clock, lifecycle, network, notifier } = dependencies;
  const preferencesStore = createPreferencesStore(dependencies);
  const connectionStore = createStore<ConnectionState>(() => ({
    isOnline: true,
    clockOffsetMs: null,
  }));

  function getLanguage(): Language {
    const { language } = preferencesStore.getState().preferences;
    return resolveLanguage(language, dependencies.getLanguageCodes());
  }

  const i18n = createI18n(getLanguage());
  function applyLanguage(): void {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  }
  preferencesStore.subscribe(applyLanguage);
  // Android keeps the process alive when the user changes the system's language.
  lifecycle.subscribe(applyLanguage);

  notifier.setTexts({
    getChannelName: () => i18n.t('shell.notifications.channel'),
    getContent: (kind, serviceRef) => ({
      title: i18n.t(`shell.notifications.${kind}`),
      body: i18n.t('shell.notifications.body', { serviceRef }),
    }),
  });

  const httpClient = createHttpClient({
    ...dependencies,
    getLanguage,
    getTooLargeMessage: () => i18n.t('queue.tooLarge'),
    onServerTime: (serverTime) =>
      connectionStore.setState({ clockOffsetMs: serverTime.getTime() - clock.now().getTime() }),
  });
  const authApi = createAuthApi(httpClient);
  const accounts = createAccountManager({
    dependencies,
    httpClient,
    authApi,
    getClockOffsetMs: () => connectionStore.getState().clockOffsetMs ?? 0,
  });

  async function checkConnection(): Promise<void> {
    connectionStore.setState({ isOnline: await network.isOnline().catch(() => true) });
  }

  const whenStarted = Promise.all([
    preferencesStore.getState().loadPreferences(),
    accounts.checkSession(),
    checkConnection(),
  ]);

  return {
    dependencies,
    i18n,
    preferencesStore,
    connectionStore,
    accounts,
    authenticator: createAuthenticator({
      dependencies,
      authApi,
      startSession: accounts.startSession,
    }),
    whenStarted,

    async runSync(options) {
      await Promise.all([whenStarted, accounts.checkSession(), checkConnection()]);
      const account = accounts.store.getState();
      if (account.status !== 'signed_in') return;
      const { worker, cacheStore } = account.userRuntime;
      const { expireCache, refreshCache } = cacheStore.getState();
      await expireCache();
      // Unsent work goes first, because a weak signal may not last.
      await worker.run(options);
      if (connectionStore.getState().isOnline) await refreshCache();
    },
  };
}
