import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** Follows the action, for a secondary one. */
  children?: ReactNode;
}

/** Fills the space of content that is absent, unavailable or failed, and says what to do next. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon name={icon} color="accent" size={32} />
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="tonal" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconBackground: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 360 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
