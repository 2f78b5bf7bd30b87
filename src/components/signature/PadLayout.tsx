import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, radii, spacing, useLayout } from '@/theme';
import { rotatedStyle } from './SignatureCanvas';

interface PadLayoutProps {
  isRotated: boolean;
  /** What the signer reads. It shrinks before the canvas does, so it must scroll. */
  children: ReactNode;
  /** Without it, `children` fills the pad and `buttons` is hidden. */
  canvas: ReactNode;
  buttons: ReactNode;
}

/**
 * Fills the screen of a phone, in two columns in landscape, and is a large card on a tablet. The
 * tree is the same in all three, so turning the device remounts nothing.
 *
 * A rotated pad reverses the order of its parts and rotates each one. That keeps the canvas's touch
 * area free of transforms, which the platforms apply differently to touch positions.
 */
export function PadLayout({ isRotated, children, canvas, buttons }: PadLayoutProps): ReactNode {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { width, height } = useWindowDimensions();
  const hasColumns = !isTablet && width > height;
  const rotation = isRotated && rotatedStyle;
  const getDirectionStyle = (axis: 'row' | 'column'): ViewStyle => ({
    flexDirection: isRotated ? `${axis}-reverse` : axis,
  });

  return (
    <SafeAreaView style={isTablet ? styles.backdrop : styles.screen}>
      <View
        style={[
          styles.pad,
          isTablet && styles.card,
          getDirectionStyle(hasColumns ? 'row' : 'column'),
        ]}
      >
        <View style={[canvas && !hasColumns ? styles.readingRow : styles.readingColumn, rotation]}>
          {children}
        </View>
        {canvas && (
          <View
            style={[
              hasColumns ? styles.signingColumn : styles.signingRow,
              getDirectionStyle('column'),
            ]}
          >
            {canvas}
            <View style={[styles.buttons, rotation]}>{buttons}</View>
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  pad: { flex: 1, columnGap: spacing.lg, padding: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 980,
    maxHeight: 740,
    padding: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  readingRow: { flexShrink: 1 },
  signingRow: { flex: 1, minHeight: 250, gap: spacing.md },
  readingColumn: { flex: 2 },
  signingColumn: { flex: 3, gap: spacing.md },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
}));
