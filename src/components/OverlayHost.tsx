import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ConfirmDialog } from './dialog/ConfirmDialog';
import { useDialogStore } from './dialog/dialogContext';

interface OverlayHostProps {
  /** Absent for the root window. */
  modalId?: string;
  children: ReactNode;
}

/**
 * Hosts the gestures, sheets and dialog of one native window. A `Modal` is a window of its own:
 * it covers whatever the root hosts, and on Android it is outside the root's gesture handling.
 */
export function OverlayHost({ modalId, children }: OverlayHostProps): ReactNode {
  const { requests, modalIds, answerRequest } = useStore(useDialogStore());
  const request = modalIds.at(-1) === modalId ? requests[0] : undefined;

  return (
    <GestureHandlerRootView>
      <View aria-hidden={request !== undefined} collapsable={false} style={styles.content}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </View>
      {request && (
        <ConfirmDialog
          key={request.id}
          {...request.options}
          onAnswer={(isConfirmed) => answerRequest(request.id, isConfirmed)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
