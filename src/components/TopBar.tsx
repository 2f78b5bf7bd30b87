import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { PressHandler } from './usePressGuard';

interface TopBarProps {
  title?: string;
  navigation: 'back' | 'close';
  onNavigate: PressHandler;
  /** Trailing content. */
  children?: ReactNode;
}

export function TopBar({ title, navigation, onNavigate, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={navigation === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${navigation}`)}
        onPress={onNavigate}
      />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1, marginRight: spacing.sm },
  trailing: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
