const { NativeModule } = globalThis.expo;

/** Gives `members` the event emitter that every Expo module has. */
export function createNativeModule<Members extends object>(members: Members) {
  const emitter = new NativeModule<Record<string, (event: unknown) => void>>();
  // The name marks a module that emits its own events, as against a legacy one.
  return Object.assign(emitter, { __expo_module_name__: 'Mock' }, members);
}
