import type { ReactNode } from 'react';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';

interface ScreenFrameProps {
  /** The bottom inset is left out by default: the tab bar or a `FooterBar` applies it. */
  edges?: Edge[];
  children: ReactNode;
}

export function ScreenFrame({
  edges = ['top', 'left', 'right'],
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.frame}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
