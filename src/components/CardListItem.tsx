import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '@/theme';

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualised list. Consecutive items look like the rows of one `Card`. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
