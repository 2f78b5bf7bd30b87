import type { ViewStyle } from 'react-native';
import { READABLE_WIDTH, spacing } from '@/theme';

/** Centres a view in its parent, with gutters, at no more than the readable width. */
export const readableColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: READABLE_WIDTH + 2 * spacing.lg,
  paddingHorizontal: spacing.lg,
} as const satisfies ViewStyle;
