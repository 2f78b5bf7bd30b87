import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/startup/runtimeHooks';
import { startForegroundWork } from '@/startup/startForegroundWork';
import { fontAssets } from '@/theme/fontAssets';
import { LoadingState } from '../LoadingState';
import { ScreenFrame } from '../ScreenFrame';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorScreen } from './ErrorScreen';
import { RootStack } from './RootStack';

const SPLASH_TIMEOUT_MS = 2000;

export function RootLayout(): ReactNode {
  const runtime = useRuntime();
  const account = useStore(runtime.accounts.store);
  const [hasStarted, setHasStarted] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [areFontsLoaded] = useFonts(fontAssets);
  // Without its fonts the app still works, in the system font.
  const isReady = hasStarted && (areFontsLoaded || hasTimedOut);
  const isSplashVisible = !isReady && !hasTimedOut;
  const { clock, hideSplashScreen } = runtime.dependencies;

  useEffect(() => {
    void runtime.whenStarted.then(() => setHasStarted(true));
    return startForegroundWork(runtime);
  }, [runtime]);

  useEffect(() => clock.startTimer(() => setHasTimedOut(true), SPLASH_TIMEOUT_MS), [clock]);

  useEffect(() => {
    if (!isSplashVisible) hideSplashScreen();
  }, [isSplashVisible, hideSplashScreen]);

  if (isSplashVisible) return null;
  if (!isReady) {
    return (
      <AppearanceProvider>
        <ScreenFrame>
          <LoadingState />
        </ScreenFrame>
      </AppearanceProvider>
    );
  }
  return (
    <AppearanceProvider>
      {account.status === 'failed' ? (
        <ErrorScreen />
      ) : (
        <RootStack userRuntime={account.status === 'signed_in' ? account.userRuntime : null} />
      )}
    </AppearanceProvider>
  );
}
