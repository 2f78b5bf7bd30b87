import type { ReactNode } from 'react';
import { type ColorName, CONTROL_HEIGHT, createStyles, MIN_TOUCH_SIZE, radii } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'filled';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'text',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={touchableProps.disabled ? 'inputBorder' : color} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  plain: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  filled: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, backgroundColor: colors.surfaceRaised },
}));
