import { getUnixTime } from 'date-fns/getUnixTime';
import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Storage for one of the provider's models. The provider itself checks each record's expiry. */
export function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();
  return {
    find: async (id) => records.get(id),
    findByUid: async (uid) => [...records.values()].find((record) => record.uid === uid),
    findByUserCode: async (code) => [...records.values()].find(({ userCode }) => userCode === code),
    async upsert(id, payload) {
      records.set(id, payload);
    },
    async consume(id) {
      records.set(id, { ...records.get(id), consumed: getUnixTime(new Date()) });
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id);
    },
  };
}
