import { createListeners } from './listeners';

export function createFakeLifecycle() {
  const { subscribe, emit } = createListeners<boolean>();
  return { subscribe, setForeground: emit };
}
