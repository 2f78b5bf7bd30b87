import { Path } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { buildSvgPath, type Stroke } from '@/intake/signature/strokes';
import { signatureColors } from '@/theme';
import { STROKE_WIDTH } from './renderSignaturePng';

/** Memoised, so that a move of the finger rebuilds only the stroke that is being drawn. */
export const InkPath = memo(function InkPath({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      path={buildSvgPath([stroke])}
      color={signatureColors.ink}
      style="stroke"
      strokeWidth={STROKE_WIDTH}
      strokeCap="round"
      strokeJoin="round"
    />
  );
});
