import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import { CYPRESS_PATH, CYPRESS_VIEW_BOX_SIZE } from '@/theme/cypressPath';

export function CypressMark({ size = 72 }: { size?: number }): ReactNode {
  const colors = usePalette();
  const dimensions = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[dimensions, { borderRadius: size / 4, backgroundColor: colors.accentSurface }]}
    >
      <Canvas style={dimensions}>
        <Path
          path={CYPRESS_PATH}
          color={colors.accent}
          transform={[{ scale: size / CYPRESS_VIEW_BOX_SIZE }]}
        />
      </Canvas>
    </View>
  );
}
