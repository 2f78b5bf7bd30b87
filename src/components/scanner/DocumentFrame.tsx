import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radii } from '@/theme';

/** 85.6 by 54 mm. A passport page and an open paper card are close to it. */
const CARD_ASPECT_RATIO = 85.6 / 54;
/** A card in a larger frame is nearer than most phone cameras can focus. */
const FILL_RATIO = 0.72;
const CORNER_LENGTH = 36;
const CORNER_THICKNESS = 3;

const cornerStyles = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** A guide for the user's aim. The whole photo is read, so a document may overlap it. */
export function DocumentFrame(): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(FILL_RATIO * Math.min(layout.width, layout.height * CARD_ASPECT_RATIO))
      }
    >
      {width > 0 && (
        <View style={[styles.frame, { width }]}>
          {cornerStyles.map((cornerStyle, cornerIndex) => (
            <View key={cornerIndex} style={[styles.corner, cornerStyle]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.card,
    // A shadow with no blur dims the picture outside the frame.
    boxShadow: `0 0 0 1000px ${colors.background}73`,
  },
  corner: {
    position: 'absolute',
    width: CORNER_LENGTH,
    height: CORNER_LENGTH,
    borderTopWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderTopLeftRadius: radii.card,
    borderColor: colors.accent,
  },
}));
