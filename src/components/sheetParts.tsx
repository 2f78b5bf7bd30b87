import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '@/theme';

// The library's own parts announce themselves to a screen reader in English.

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      style={[style, useStyles().backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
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
