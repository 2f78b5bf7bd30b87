import { createListeners } from './listeners';

export function createFakeLifecycle() {
  const listeners = createListeners<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: listeners.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      listeners.emit(value);
    },
  };
}
