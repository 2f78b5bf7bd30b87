import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  type ColorName,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  usePalette,
} from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { type PressHandler, usePressGuard } from './usePressGuard';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'text';

export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: PressHandler;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: ButtonVariant;
  trailingIcon?: IconName;
  loading?: boolean;
}

const variantColors: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'accent', background: 'accentSurface' },
  neutral: { foreground: 'text', background: 'surfaceRaised' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  text: { foreground: 'accent' },
};

export function Button({
  label,
  onPress,
  icon,
  trailingIcon,
  variant = 'primary',
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = usePalette();
  const { handlePress, isPending } = usePressGuard(onPress);
  const isBusy = loading || isPending;
  const { foreground, background } = variantColors[variant];
  const color = disabled ? 'textMuted' : foreground;
  const isText = variant === 'text';

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[
        isText ? styles.textButton : styles.filledButton,
        background && { backgroundColor: colors[disabled ? 'surfaceRaised' : background] },
        style,
      ]}
      {...touchableProps}
    >
      {/* Hidden and not removed, so that the button keeps its size under the spinner. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={color} size={isText ? 18 : 20} />}
        <AppText
          variant={isText ? 'labelStrong' : 'bodyStrong'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} />}
      </View>
      {isBusy && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filledButton: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
