import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme';
import { usePressGuard } from '../usePressGuard';

/** Returns a list's pull-to-refresh control, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: () => Promise<void>,
): ReactElement<RefreshControlProps> {
  const colors = usePalette();
  const { handlePress, isPending } = usePressGuard(onRefresh);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
