import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';
import type { SecureStore } from '@/device/secureStore';

/** One JSON value in the secure store. */
export interface SecureEntry<Value> {
  /** Resolves to null when the entry is absent or does not match its schema. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  delete(): Promise<void>;
}

export function createSecureEntry<Value>(
  secureStore: SecureStore,
  key: string,
  schema: z.ZodType<Value>,
): SecureEntry<Value> {
  return {
    async read() {
      const json = await secureStore.getItem(key);
      const [, value] = attempt(() => schema.parse(JSON.parse(json ?? 'null')));
      return value;
    },
    write: (value) => secureStore.setItem(key, JSON.stringify(value)),
    delete: () => secureStore.deleteItem(key),
  };
}
