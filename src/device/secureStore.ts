/** The keychain or keystore. A `key` has only letters, digits and `._-`; keep a value near 2 KB. */
export interface SecureStore {
  /**
   * Resolves to null when the entry is absent or lost. Rejects when the store cannot be read now,
   * which does not mean that the entry is absent.
   */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
