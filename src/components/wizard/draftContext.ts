import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DraftActions, DraftState, DraftStore } from '@/stores/draft/draftState';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function useDraftStore(): DraftStore {
  const store = use(DraftStoreContext);
  if (!store) throw new Error('DraftStoreContext has no provider');
  return store;
}

/** Re-renders when the result of `selector` changes identity, so select the narrowest value. */
export function useDraft<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useDraftStore(), selector);
}

export function useDraftActions(): DraftActions {
  return useDraftStore().actions;
}
