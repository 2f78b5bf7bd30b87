import { z } from 'zod';
import type { SecureStore } from '@/device/secureStore';
import type { User } from '@/shared/model/user';
import { createSecureEntry } from './secureEntry';
import { databaseFailureSchema } from './userDatabases';

const lockedAccountSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  reason: z.enum(['session_ended', ...databaseFailureSchema.options]),
  /** Zero when the database does not open, because the services cannot be counted. */
  unsentCount: z.number(),
});

/** A user whose data is on this device and who cannot open it now. */
export type LockedAccount = z.infer<typeof lockedAccountSchema>;

interface LockedAccounts {
  listAccounts(): Promise<LockedAccount[]>;
  addAccount(user: User, details: Pick<LockedAccount, 'reason' | 'unsentCount'>): Promise<void>;
  removeAccount(userId: string): Promise<void>;
}

export function createLockedAccounts(secureStore: SecureStore): LockedAccounts {
  const entry = createSecureEntry(secureStore, 'lockedAccounts', z.array(lockedAccountSchema));

  async function listAccounts(): Promise<LockedAccount[]> {
    return (await entry.read()) ?? [];
  }

  async function listOtherAccounts(userId: string): Promise<LockedAccount[]> {
    return (await listAccounts()).filter((account) => account.userId !== userId);
  }

  return {
    listAccounts,
    addAccount: async ({ id: userId, displayName, email }, details) =>
      entry.write([
        { userId, displayName, email, ...details },
        ...(await listOtherAccounts(userId)),
      ]),
    async removeAccount(userId) {
      const isLocked = (await listAccounts()).some((account) => account.userId === userId);
      if (isLocked) await entry.write(await listOtherAccounts(userId));
    },
  };
}
