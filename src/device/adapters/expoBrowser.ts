import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../browser';

/** Its scheme is declared in app.config.ts. */
const SSO_REDIRECT_URI = 'cipresso://sso';

export const expoBrowser: Browser = {
  ssoRedirectUri: SSO_REDIRECT_URI,

  async openAuthSession(url) {
    // An ephemeral session keeps one user's login from carrying over on a shared iPad.
    const options = { preferEphemeralSession: true };
    const result = await openAuthSessionAsync(url, SSO_REDIRECT_URI, options);
    return result.type === 'success' ? result.url : null;
  },

  async openDocument(url) {
    await openBrowserAsync(url);
  },
};
