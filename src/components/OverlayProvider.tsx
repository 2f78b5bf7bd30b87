import { type ReactNode, useState } from 'react';
import { DialogContext } from './dialog/dialogContext';
import { createDialogStore } from './dialog/dialogStore';
import { OverlayHost } from './OverlayHost';

/** Wraps the app once, to enable gestures, `Sheet`, `ModalFrame` and `useConfirm`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogStore] = useState(createDialogStore);
  return (
    <DialogContext value={dialogStore}>
      <OverlayHost>{children}</OverlayHost>
    </DialogContext>
  );
}
