import { isEqual } from 'es-toolkit/predicate';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves the button out, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface DialogRequest {
  id: number;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

interface DialogState {
  /** The first request is the one on screen. */
  requests: DialogRequest[];
  /** The open modals. The last one shows the dialog, or the root window when there is none. */
  modalIds: string[];
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  answerRequest: (requestId: number, isConfirmed: boolean) => void;
  /** Returns the function that unregisters the modal. */
  registerModal: (modalId: string) => () => void;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  let nextRequestId = 1;

  return createStore<DialogState>((set, get) => ({
    requests: [],
    modalIds: [],

    async requestConfirmation(options) {
      // A double tap asks the same question twice. Only the first request may act on the answer.
      if (get().requests.some((request) => isEqual(request.options, options))) return false;
      return new Promise((resolve) => {
        set({ requests: [...get().requests, { id: nextRequestId++, options, resolve }] });
      });
    },

    answerRequest(requestId, isConfirmed) {
      const [activeRequest, ...queuedRequests] = get().requests;
      if (activeRequest?.id !== requestId) return;
      set({ requests: queuedRequests });
      activeRequest.resolve(isConfirmed);
    },

    registerModal(modalId) {
      set({ modalIds: [...get().modalIds, modalId] });
      return () => set({ modalIds: get().modalIds.filter((id) => id !== modalId) });
    },
  }));
}
