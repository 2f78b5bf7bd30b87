const MIN_WIDE_WIDTH = 768;
const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_WIDTH = 350;

export interface WindowLayout {
  /** The window has room for two panes. */
  isWide: boolean;
  /** Wide and also tall, which excludes a phone in landscape. */
  isTablet: boolean;
  /** The window is too narrow, at the user's font scale, for controls side by side. */
  isCompact: boolean;
}

export function computeWindowLayout(window: {
  width: number;
  height: number;
  fontScale: number;
}): WindowLayout {
  const isWide = window.width >= MIN_WIDE_WIDTH;
  return {
    isWide,
    isTablet: isWide && window.height >= MIN_TABLET_SIDE,
    isCompact: window.width / window.fontScale < MIN_REGULAR_WIDTH,
  };
}
