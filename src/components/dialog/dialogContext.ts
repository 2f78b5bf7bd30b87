import { createContext, use } from 'react';
import type { DialogStore } from './dialogStore';

export const DialogContext = createContext<DialogStore | null>(null);

export function useDialogStore(): DialogStore {
  const store = use(DialogContext);
  if (!store) throw new Error('useDialogStore must be called inside OverlayProvider');
  return store;
}
