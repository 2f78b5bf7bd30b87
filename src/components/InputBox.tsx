import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, CONTROL_HEIGHT, createStyles, radii, usePalette } from '@/theme';
import type { FieldMessageProps } from './FieldMessage';

interface InputBoxProps {
  isFocused: boolean;
  tone?: FieldMessageProps['tone'];
  children: ReactNode;
}

function getBorderColor({ isFocused, tone }: InputBoxProps): ColorName {
  if (tone === 'error') return 'danger';
  if (tone === 'warning') return 'warning';
  return isFocused ? 'accent' : 'inputBorder';
}

/** The bordered box of a text field or a select field. */
export function InputBox(props: InputBoxProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[getBorderColor(props)];
  // An outline thickens the border without moving the content.
  const outlineWidth = props.isFocused || props.tone === 'warning' ? 1 : 0;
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
