import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../appLifecycle';

/** The state can be null or `unknown` at launch, while the app is on screen. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background' && state !== 'inactive';
}

export const nativeLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
