import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '@/theme';

// The library's own background and handle announce themselves to a screen reader in English.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: spacing.xs,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
}));
