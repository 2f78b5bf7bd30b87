import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { canReopen, type ServiceRecord } from '@/db/serviceRecord';
import { useHomes } from '@/startup/runtimeHooks';
import { getServiceReference } from '@/sync/serviceReference';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { ReopenButton } from './ReopenButton';

/** Shows the reference that the service's notifications use. */
export function QueueCardFooter({ service }: { service: ServiceRecord }): ReactNode {
  const { t } = useTranslation();
  const homes = useHomes();
  const home = homes.length > 1 ? homes.find(({ id }) => id === service.homeId) : undefined;

  return (
    <View style={styles.footer}>
      <View style={styles.texts}>
        {home && (
          <AppText variant="caption" color="textMuted">
            {home.name}
          </AppText>
        )}
        <AppText variant="eyebrow">
          {t('queue.reference', { reference: getServiceReference(service) })}
        </AppText>
      </View>
      {canReopen(service) ? (
        <ReopenButton localId={service.localId} />
      ) : (
        <AppText variant="caption" color="textMuted" align="right" style={styles.lockNote}>
          {t('queue.reopen.unavailable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  lockNote: { maxWidth: '52%', paddingVertical: spacing.sm, paddingRight: spacing.md },
});
