import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@/startup/runtimeHooks';
import { startForegroundWork } from '@/startup/startForegroundWork';
import { fontAssets } from '@/theme/fontAssets';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorScreen } from './ErrorScreen';
import { RootStack } from './RootStack';

export function RootLayout(): ReactNode {
  const runtime = useRuntime();
  const account = useStore(runtime.accounts.store);
  const [hasStarted, setHasStarted] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the app still works, in the system font.
  const isReady = hasStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.whenStarted.then(() => setHasStarted(true));
    return startForegroundWork(runtime);
  }, [runtime]);

  useEffect(() => {
    if (isReady) runtime.dependencies.hideSplashScreen();
  }, [isReady, runtime]);

  if (!isReady) return null;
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
