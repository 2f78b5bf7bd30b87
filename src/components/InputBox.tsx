import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, CONTROL_HEIGHT, createStyles, radii, usePalette } from '@/theme';
import type { FieldMessageProps } from './FieldMessage';

interface InputBoxProps {
  isFocused: boolean;
  tone?: FieldMessageProps['tone'];
  children: ReactNode;
}

function getHighlightColor({ isFocused, tone }: InputBoxProps): ColorName | null {
  if (tone === 'error') return 'danger';
  if (tone === 'warning') return 'warning';
  return isFocused ? 'accent' : null;
}

/** The bordered box of a text field or a select field. */
export function InputBox(props: InputBoxProps): ReactNode {
  const styles = useStyles();
  const highlightColor = getHighlightColor(props);
  const color = usePalette()[highlightColor ?? 'inputBorder'];
  // An outline thickens the border without moving the content.
  const outlineWidth = highlightColor ? 1 : 0;
  return (
    <View style={[styles.box, { borderColor: color, outlineColor: color, outlineWidth }]}>
      {props.children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderRadius: radii.input,
    outlineStyle: 'solid',
  },
}));
