import { Canvas } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { InkStore } from '@/intake/signature/inkStore';
import { createStyles, radii, signatureColors, spacing, ThemeProvider } from '@/theme';
import { InkPath } from './InkPath';

interface SignatureCanvasProps extends AccessibilityProps {
  inkStore: InkStore;
  /** The caption under the signature line. */
  children: ReactNode;
}

export const rotatedStyle = { transform: [{ rotate: '180deg' }] };

export function SignatureCanvas({
  inkStore,
  children,
  ...accessibilityProps
}: SignatureCanvasProps): ReactNode {
  const styles = useStyles();
  const { strokes, isRotated, startStroke, extendStroke, resizeCanvas } = useStore(inkStore);

  // A new gesture object in mid-stroke would interrupt the stroke.
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-pan')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(startStroke)
        .onStart(extendStroke)
        .onUpdate(extendStroke),
    [startStroke, extendStroke],
  );

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          resizeCanvas({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
        {...accessibilityProps}
      >
        <View style={[styles.drawing, isRotated && rotatedStyle]}>
          <View style={styles.caption}>
            <ThemeProvider preference="light">{children}</ThemeProvider>
          </View>
          <Canvas style={styles.canvas}>
            {strokes.map((stroke, index) => (
              <InkPath key={index} stroke={stroke} />
            ))}
          </Canvas>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
    backgroundColor: signatureColors.background,
  },
  drawing: { flex: 1, pointerEvents: 'none' },
  canvas: { flex: 1 },
  caption: {
    position: 'absolute',
    left: '6%',
    right: '6%',
    bottom: 0,
    minHeight: '24%',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
  },
}));
