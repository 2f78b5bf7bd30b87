import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/theme';
import { readableColumn } from './readableColumn';

/** Keeps the message under the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = 72;

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
});
