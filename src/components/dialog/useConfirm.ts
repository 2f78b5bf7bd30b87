import { useStore } from 'zustand';
import { useDialogStore } from './dialogContext';
import type { ConfirmOptions } from './dialogStore';

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useStore(useDialogStore(), (state) => state.requestConfirmation);
}
