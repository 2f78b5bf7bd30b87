import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radii, spacing, usePalette } from '@/theme';

interface CardProps extends ViewProps {
  /** Colours the border. */
  tone?: 'accent' | 'success' | 'warning' | 'danger';
  /** Pads free-form content. Without it, each child is a row with a hairline above it. */
  padded?: boolean;
}

export function Card({ tone, padded, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const borderColor = usePalette()[tone ?? 'border'];
  return (
    <View style={[styles.card, { borderColor }, padded && styles.padded, style]} {...viewProps}>
      {padded
        ? children
        : Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.hairline} />}
              {child}
            </Fragment>
          ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  hairline: { height: 1, backgroundColor: colors.border },
}));
