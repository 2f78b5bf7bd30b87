import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ConfirmDialog } from './dialog/ConfirmDialog';
import { useDialogStore } from './dialog/dialogContext';

/**
 * Hosts the gestures, sheets and dialog of one native window. A `Modal` is a window of its own:
 * it covers whatever the root hosts, and on Android it is outside the root's gesture handling.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hostId = useId();
  const { requests, hostIds, answerRequest, registerHost } = useStore(useDialogStore());
  const request = hostIds.at(-1) === hostId ? requests[0] : undefined;

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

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
