import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { usePressGuard } from '../usePressGuard';
import type { ScheduleView } from './useSchedule';

/** Shows the age of the schedule. Its button is the accessible equivalent of pull-to-refresh. */
export function RefreshBanner({ schedule }: { schedule: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const { fetchedAt, now, timeZone, connection } = schedule;
  const { formatTime, formatTimeAgo } = useFormatters(timeZone);
  const { handlePress, isPending } = usePressGuard(schedule.refreshSchedule);
  const isConnected = connection === 'online';

  if (isConnected && !fetchedAt) return null;
  return (
    <View style={styles.banner}>
      <Icon
        name={isConnected ? 'cloud-done-outline' : 'cloud-offline-outline'}
        color={isConnected ? 'textMuted' : 'warning'}
      />
      <View style={styles.texts}>
        {!isConnected && (
          <AppText variant="labelStrong" color="warning">
            {t(connection === 'offline' ? 'common.offline' : 'shell.officeUnreachable')}
          </AppText>
        )}
        {fetchedAt && (
          <AppText variant="caption" color="textMuted" style={styles.age}>
            {t('today.updated', {
              time: formatTime(fetchedAt),
              age: formatTimeAgo(fetchedAt, now),
            })}
          </AppText>
        )}
      </View>
      {isPending ? (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="refresh-outline"
          color="accent"
          label={t('today.refresh')}
          onPress={handlePress}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  age: { flexShrink: 1 },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
