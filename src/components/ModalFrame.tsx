import { type ReactNode, useEffect, useId } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';
import { useDialogStore } from './dialog/dialogContext';
import { OverlayHost } from './OverlayHost';
import type { PressHandler } from './usePressGuard';

interface ModalFrameProps {
  /** Called on Android's Back. */
  onRequestClose: PressHandler;
  /** Dims the screen behind the content instead of covering it. */
  transparent?: boolean;
  children: ReactNode;
}

/** An edge-to-edge modal, shown while it is mounted. Its content applies the insets. */
export function ModalFrame({
  onRequestClose,
  transparent = false,
  children,
}: ModalFrameProps): ReactNode {
  const colors = usePalette();
  const dialogStore = useDialogStore();
  const modalId = useId();

  useEffect(() => dialogStore.getState().registerModal(modalId), [dialogStore, modalId]);

  // A modal receives Back itself, so the dialog's own handler is never called.
  function handleRequestClose(): void {
    const { requests, answerRequest } = dialogStore.getState();
    if (requests[0]) answerRequest(requests[0].id, false);
    else onRequestClose();
  }

  return (
    <Modal
      transparent={transparent}
      backdropColor={colors.background}
      // A fade is the transition that the system itself uses under Reduce Motion.
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={handleRequestClose}
    >
      <SafeAreaProvider style={transparent && { backgroundColor: colors.scrim }}>
        <OverlayHost modalId={modalId}>{children}</OverlayHost>
      </SafeAreaProvider>
    </Modal>
  );
}
