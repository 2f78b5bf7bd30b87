import type { Browser } from '@/device/browser';

/** public/sso.html posts its own URL on this channel. */
const SSO_CHANNEL_NAME = 'sso-redirect';

export const popupBrowser: Browser = {
  ssoRedirectUri: `${location.origin}/sso.html`,

  // The server's Cross-Origin-Opener-Policy cuts the popup off from this page. So the result
  // comes by broadcast, and this page regaining the focus without one means cancel.
  openAuthSession(url) {
    const channel = new BroadcastChannel(SSO_CHANNEL_NAME);
    return new Promise<string | null>((resolve) => {
      channel.onmessage = (event) => resolve(event.data);
      addEventListener('focus', () => setTimeout(() => resolve(null), 500), { once: true });
      open(url, 'sso', 'width=480,height=680');
    }).finally(() => channel.close());
  },

  openDocument: async (url) => void open(url, '_blank', 'noopener'),
};
