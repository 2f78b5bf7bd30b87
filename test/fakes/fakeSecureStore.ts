export function createFakeSecureStore() {
  /** Delete an entry to simulate a keystore that has lost it. */
  const entries = new Map<string, string>();
  let failures = { reads: false, writes: false };

  function checkAccess(key: string, isFailing: boolean) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key: ${key}`);
    if (isFailing) throw new Error('The fake secure store is unavailable');
  }

  return {
    entries,
    /** `setFailing({})` makes the store work again. */
    setFailing({ reads = false, writes = false }) {
      failures = { reads, writes };
    },
    async getItem(key: string) {
      checkAccess(key, failures.reads);
      return entries.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      checkAccess(key, failures.writes);
      entries.set(key, value);
    },
    async deleteItem(key: string) {
      checkAccess(key, failures.writes);
      entries.delete(key);
    },
  };
}
