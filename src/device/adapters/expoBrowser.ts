import { delay } from 'es-toolkit/promise';
import { addEventListener } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../browser';

/** Its scheme is declared in app.config.ts. */
const SSO_REDIRECT_URI = 'cipresso://sso';
const LATE_REDIRECT_TIMEOUT_MS = 1000;

export const expoBrowser: Browser = {
  ssoRedirectUri: SSO_REDIRECT_URI,

  async openAuthSession(url) {
    let redirectUrl: string | null = null;
    const subscription = addEventListener('url', (event) => {
      if (event.url.startsWith(SSO_REDIRECT_URI)) redirectUrl = event.url;
    });
    try {
      // An ephemeral session keeps one user's login from carrying over on a shared iPad.
      const options = { preferEphemeralSession: true };
      const result = await openAuthSessionAsync(url, SSO_REDIRECT_URI, options);
      if (result.type === 'success') return result.url;

      // Android also reports `dismiss` when the app resumes just before the redirect arrives.
      if (result.type === 'dismiss') await delay(LATE_REDIRECT_TIMEOUT_MS);
      return redirectUrl;
    } finally {
      subscription.remove();
    }
  },

  async openDocument(url) {
    await openBrowserAsync(url);
  },
};
