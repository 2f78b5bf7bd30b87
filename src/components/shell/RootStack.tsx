import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { CurrentHomeContext, UserRuntimeContext } from '@/startup/runtimeHooks';
import type { UserRuntime } from '@/startup/userRuntime';
import { OverlayProvider } from '../OverlayProvider';
import { useSelectedHome } from './useSelectedHome';

export function RootStack({ userRuntime }: { userRuntime: UserRuntime | null }): ReactNode {
  const home = useSelectedHome(userRuntime);
  return (
    <UserRuntimeContext value={userRuntime}>
      <CurrentHomeContext value={home}>
        <KeyboardProvider>
          {/* The key closes a sheet or a dialog, which can name a person, when the session ends. */}
          <OverlayProvider key={home ? 'private' : 'public'}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={home !== null}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="wizard/[localId]" />
                <Stack.Screen name="service/[remoteId]" />
                <Stack.Screen name="conflict/[localId]" />
              </Stack.Protected>
              <Stack.Protected guard={home === null}>
                <Stack.Screen name="sign-in" />
              </Stack.Protected>
            </Stack>
          </OverlayProvider>
        </KeyboardProvider>
      </CurrentHomeContext>
    </UserRuntimeContext>
  );
}
