import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScheduleItem } from '@/shared/contract/schedule';
import { spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

const typeIcons = { transfer: 'car-outline', funeral: 'flower-outline' } as const;

export function ScheduleRow({ item, time }: { item: ScheduleItem; time: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const name = item.deceasedName || t('common.unnamedService');
  const details = [t(`today.types.${item.type}`), item.place].filter(Boolean);

  return (
    <Row
      strong
      hasChevron={!isCompact}
      accessibilityLabel={[time, name, ...details].join(', ')}
      leading={
        <AppText variant="mono" maxFontSizeMultiplier={1.3}>
          {time}
        </AppText>
      }
      title={name}
      subtitle={
        <View style={styles.details}>
          <Icon name={typeIcons[item.type]} color="accent" size={17} />
          <AppText variant="caption" color="textMuted" style={styles.detailsText}>
            {details.join(' · ')}
          </AppText>
        </View>
      }
      onPress={() => router.navigate(`/service/${item.serviceRemoteId}`)}
    />
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', gap: spacing.xs },
  detailsText: { flex: 1 },
});
