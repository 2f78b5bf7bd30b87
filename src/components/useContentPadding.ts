import { useWindowDimensions } from 'react-native';
import { READABLE_WIDTH, spacing } from '@/theme';

/** Returns the padding that centres the content of a window-wide list at a readable width. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const { width } = useWindowDimensions();
  return {
    paddingHorizontal: Math.max(spacing.lg, (width - READABLE_WIDTH) / 2),
    paddingBottom: spacing.xl,
  };
}
