import type { NotificationKind, NotificationTexts, Notifier } from '@/device/notifier';
import { grantedPermission } from './grantedPermission';

const BANNER_DURATION_MS = 4000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 10000; max-width: 380px; margin: auto;
  padding: 10px 16px; border-radius: 18px; box-shadow: 0 8px 28px #0006; cursor: pointer;
  background: #2b303bf5; color: #fff; font: 14px/19px Inter_400Regular, sans-serif;
`;

function showBanner({ title, body }: { title: string; body: string }, onTap: () => void): void {
  const heading = document.createElement('div');
  heading.style.fontFamily = 'Inter_600SemiBold';
  heading.textContent = title;

  const banner = document.createElement('div');
  banner.role = 'status';
  banner.ariaLabel = 'Notification';
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Shows each notification as a banner over the page, as a phone does. */
export function createBannerNotifier(): Notifier {
  const tapListeners = new Set<(kind: NotificationKind) => void>();
  let texts: NotificationTexts;
  return {
    permission: grantedPermission,
    setTexts(value) {
      texts = value;
    },
    async notify(kind, serviceRef) {
      showBanner(texts.getContent(kind, serviceRef), () =>
        tapListeners.forEach((listener) => listener(kind)),
      );
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
