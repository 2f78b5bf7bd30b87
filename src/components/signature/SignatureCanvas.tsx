import { Canvas } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { InkStore } from '@/intake/signature/inkStore';
import {
  createStyles,
  radii,
  REDUCED_FONT_MULTIPLIER,
  signatureColors,
  spacing,
  ThemeProvider,
} from '@/theme';
import { FieldMessage, type FieldMessageProps } from '../FieldMessage';
import { InkPath } from './InkPath';

interface SignatureCanvasProps {
  inkStore: InkStore;
  /** The accessible name. */
  label: string;
  /** Shown under the signature line. */
  caption: FieldMessageProps;
}

export const rotatedStyle = { transform: [{ rotate: '180deg' }] };

export function SignatureCanvas({ inkStore, label, caption }: SignatureCanvasProps): ReactNode {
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
        accessibilityLabel={label}
        accessibilityHint={caption.text}
      >
        <View style={[styles.drawing, isRotated && rotatedStyle]}>
          <View style={styles.caption}>
            <ThemeProvider preference="light">
              <FieldMessage {...caption} maxFontSizeMultiplier={REDUCED_FONT_MULTIPLIER} />
            </ThemeProvider>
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
