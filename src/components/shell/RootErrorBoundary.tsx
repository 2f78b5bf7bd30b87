import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useDependencies } from '@/startup/runtimeHooks';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorScreen } from './ErrorScreen';

/** Replaces the root layout after a render error. An open wizard saves its draft as it unmounts. */
export function RootErrorBoundary({ error }: ErrorBoundaryProps): ReactNode {
  const { crashReporter, hideSplashScreen } = useDependencies();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.reportError(error, 'render');
  }, [crashReporter, error, hideSplashScreen]);

  return (
    <AppearanceProvider>
      <ErrorScreen />
    </AppearanceProvider>
  );
}
