import { useStore } from 'zustand';
import { useUserRuntime } from '@/startup/runtimeHooks';
import type { SendQueueState } from '@/stores/sendQueueStore';

export function useSendQueue<Selection>(select: (state: SendQueueState) => Selection): Selection {
  return useStore(useUserRuntime().queueStore, select);
}
