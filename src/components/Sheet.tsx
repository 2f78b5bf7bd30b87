import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SetSheetOpenContext } from './OverlayHost';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';
import { useAndroidBack } from './useAndroidBack';

const MAX_SHEET_WIDTH = 560;
/** The handle, and a strip of the backdrop above it. */
const TOP_CLEARANCE = 32;
const animationConfigs = { duration: durationsMs.long };

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons, in a row that stays above the keyboard. */
  footer?: ReactNode;
  /** Rendered in the nearest `OverlayHost`, so it sees only the contexts above that host. */
  children: ReactNode;
}

export function Sheet({ visible, ...sheetProps }: SheetProps & { visible: boolean }): ReactNode {
  return visible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const setIsSheetOpen = use(SetSheetOpenContext);
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
    setIsSheetOpen(true);
    return () => setIsSheetOpen(false);
  }, [setIsSheetOpen]);
  useAndroidBack(() => {
    onClose();
    return true;
  });

  return (
    <BottomSheetModal
      ref={sheetRef}
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      animationConfigs={animationConfigs}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      overDragResistanceFactor={0}
      // Only the handle drags the sheet, so no gesture competes with the controls inside it.
      enableContentPanningGesture={false}
      // Also called after the closing animation of a sheet that is already unmounted.
      onDismiss={() => sheetRef.current && onClose()}
      style={{ marginHorizontal: Math.max(0, (window.width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetView>
        <View
          role="dialog"
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={{
            maxHeight: window.height - insets.top - TOP_CLEARANCE,
            paddingBottom: Math.max(keyboardHeight, insets.bottom),
          }}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
