import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, radii, spacing, useLayout } from '@/theme';
import { rotatedStyle } from './SignatureCanvas';

interface PadLayoutProps {
  isRotated: boolean;
  /** What the signer reads. It gives way to `signingArea`, so it must scroll. */
  children: ReactNode;
  /** The canvas and its buttons. Without it, `children` fills the pad. */
  signingArea: ReactNode;
}

/**
 * Fills the screen of a phone, in two columns in landscape, and is a large card on a tablet.
 * The tree is the same in all three, so a rotation remounts nothing.
 */
export function PadLayout({ isRotated, children, signingArea }: PadLayoutProps): ReactNode {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { width, height } = useWindowDimensions();
  const hasColumns = !isTablet && width > height;
  const readingStyle = hasColumns ? styles.readingColumn : styles.readingRow;

  return (
    <SafeAreaView style={isTablet ? styles.backdrop : styles.screen}>
      <View
        style={[
          styles.pad,
          isTablet && styles.card,
          hasColumns && styles.columns,
          isRotated && rotatedStyle,
        ]}
      >
        <View style={signingArea ? readingStyle : styles.readingColumn}>{children}</View>
        {signingArea && (
          <View style={hasColumns ? styles.signingColumn : styles.signingRow}>{signingArea}</View>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  pad: { flex: 1, padding: spacing.lg },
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
  columns: { flexDirection: 'row', gap: spacing.lg },
  readingRow: { flexShrink: 1 },
  signingRow: { flex: 1, minHeight: 250, gap: spacing.md },
  readingColumn: { flex: 2 },
  signingColumn: { flex: 3, gap: spacing.md },
}));
