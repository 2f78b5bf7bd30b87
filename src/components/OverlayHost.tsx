import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit/function';
import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { ConfirmDialog } from './dialog/ConfirmDialog';
import { useDialogStore } from './dialog/dialogContext';
import { DoubleTapGuard } from './DoubleTapGuard';

export const SetSheetOpenContext = createContext<(isSheetOpen: boolean) => void>(noop);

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
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <GestureHandlerRootView>
      <Layer isCovered={request !== undefined}>
        <BottomSheetModalProvider>
          <Layer isCovered={isSheetOpen}>
            <SetSheetOpenContext value={setIsSheetOpen}>{children}</SetSheetOpenContext>
          </Layer>
        </BottomSheetModalProvider>
      </Layer>
      {request && (
        <ConfirmDialog
          key={request.id}
          {...request.options}
          onAnswer={(isConfirmed) => answerRequest(request.id, isConfirmed)}
        />
      )}
      {/* The key restarts it whenever a sheet, a dialog or a modal opens or closes. */}
      <DoubleTapGuard key={`${isSheetOpen} ${request?.id} ${modalIds.length}`} />
    </GestureHandlerRootView>
  );
}

/** Keeps a screen reader out of content that an overlay covers. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactNode {
  // Without `collapsable`, a change of `aria-hidden` would reparent the native views.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
