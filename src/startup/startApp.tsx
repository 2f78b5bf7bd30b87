import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { AppDependencies } from '@/device/appDependencies';
import { createRuntime } from './createRuntime';
import { RuntimeContext } from './runtimeHooks';

export function startApp(dependencies: AppDependencies): void {
  const runtime = createRuntime(dependencies);
  dependencies.backgroundTask.define(() => runtime.runSync());

  const routes = require.context('../app', true, /\.tsx?$/);
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeContext>
  ));
}
