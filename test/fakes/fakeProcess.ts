const neverSettles = () => new Promise<never>(() => {});

/** One run of the app. Once it is killed, code that waits on the device never resumes. */
export function createFakeProcess() {
  const cleanups = new Set<() => void>();
  let isKilled = false;
  const whenKilled = new Promise<void>((resolve) => cleanups.add(resolve));

  return {
    whenKilled,

    kill() {
      isKilled = true;
      cleanups.forEach((cleanup) => cleanup());
      cleanups.clear();
    },

    /** After the kill, `call` does not start, and a call in progress does not settle. */
    guardCall<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
      return (...args: Args): Promise<Result> =>
        isKilled ? neverSettles() : call(...args).finally(() => isKilled && neverSettles());
    },

    /** The kill cancels each timer or subscription that `register` has created. */
    guardRegistration<Args extends unknown[]>(register: (...args: Args) => () => void) {
      return (...args: Args): (() => void) => {
        if (isKilled) return () => {};
        const cancel = register(...args);
        cleanups.add(cancel);
        return () => {
          cleanups.delete(cancel);
          cancel();
        };
      };
    },
  };
}

export type FakeProcess = ReturnType<typeof createFakeProcess>;
