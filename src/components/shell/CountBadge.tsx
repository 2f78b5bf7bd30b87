import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, radii } from '@/theme';
import { AppText } from '../AppText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 12 },
}));
