import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { type PressHandler, usePressGuard } from './usePressGuard';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: dims while pressed, and runs one async `onPress` at a time. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactNode {
  const { handlePress } = usePressGuard(onPress);
  return (
    <Pressable
      accessibilityRole="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
