import { getApiFailure } from '@/api/apiError';
import { MAX_ACCESS_LOG_BATCH_SIZE } from '@/shared/model/limits';
import type { SendContext } from './sendContext';

/** Uploads the buffer in batches. What the server does not confirm waits for the next run. */
export async function flushAccessLog({
  api,
  accessLog,
}: Pick<SendContext, 'api' | 'accessLog'>): Promise<void> {
  try {
    let receivedIds: string[];
    do {
      const entries = await accessLog.sealBatch();
      if (entries.length === 0) return;
      receivedIds = await api.uploadAccessLog(entries);
      await accessLog.deleteEntries(receivedIds);
    } while (receivedIds.length === MAX_ACCESS_LOG_BATCH_SIZE);
  } catch (error) {
    if (!getApiFailure(error)) throw error;
  }
}
