import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DisplayStatus } from '@/shared/model/status';
import { radii, spacing, type Tone, toneColors, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const statusAppearances: Record<DisplayStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  to_send: { icon: 'time-outline', tone: 'warning' },
  sending: { icon: 'arrow-up-circle-outline', tone: 'accent' },
  to_correct: { icon: 'alert-circle-outline', tone: 'danger' },
  sent: { icon: 'checkmark-circle-outline', tone: 'success' },
  office: { icon: 'business-outline', tone: 'neutral' },
};

export function StatusBadge({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const { icon, tone } = statusAppearances[status];
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={15} />
      <AppText variant="badge" color={foreground}>
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
