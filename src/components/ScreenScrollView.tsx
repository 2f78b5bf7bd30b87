import { type ComponentPropsWithRef, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { createStyles, spacing } from '@/theme';
import { readableColumn } from './readableColumn';

/** Keeps the message under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 72;

/** Shows a hairline at its top edge while content is scrolled under it. */
export function ScreenScrollView({
  contentContainerStyle,
  onScroll,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof KeyboardAwareScrollView>): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <View style={[styles.edge, isScrolled && styles.visibleEdge]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => {
          setIsScrolled(event.nativeEvent.contentOffset.y > 0);
          onScroll?.(event);
        }}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...scrollViewProps}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  edge: { height: 1 },
  visibleEdge: { backgroundColor: colors.border },
  content: { ...readableColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
}));
