import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { AppDependencies } from '@/device/appDependencies';
import { createRuntime } from './createRuntime';
import { routeContext } from './routeContext';
import { RuntimeContext } from './runtimeHooks';

export function startApp(dependencies: AppDependencies): void {
  const runtime = createRuntime(dependencies);
  dependencies.backgroundTask.define(() => runtime.runSync());

  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeContext>
  ));
}
