export { RootLayout as default } from '@/components/shell/RootLayout';
export { RootErrorBoundary as ErrorBoundary } from '@/components/shell/RootErrorBoundary';

/** Puts the tabs under a screen that a link opens, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
