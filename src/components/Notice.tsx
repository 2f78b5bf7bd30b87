import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, toneColors, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
}

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  tone = 'neutral',
  icon = defaultIcons[tone],
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const colors = usePalette();
  const { foreground, background } = toneColors[tone];
  const isNeutral = tone === 'neutral';
  useAnnouncement(isNeutral ? null : [title, message].filter(Boolean).join('. '));
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        {
          backgroundColor: colors[isNeutral ? 'surface' : background],
          borderColor: colors[isNeutral ? 'border' : background],
        },
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={foreground} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="labelStrong" color={isNeutral ? 'text' : foreground}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="caption" color={isNeutral ? 'textMuted' : 'text'}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '68%',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2, paddingTop: 1 },
  action: { flexShrink: 1 },
});
