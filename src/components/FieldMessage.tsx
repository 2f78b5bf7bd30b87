import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, MAX_FONT_MULTIPLIER } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  tone: 'hint' | 'success' | 'warning' | 'error';
  text: string;
  /** Replaces the icon of `tone`. */
  icon?: IconName;
  maxFontSizeMultiplier?: number;
}

const toneAppearances: Record<FieldMessageProps['tone'], { color: ColorName; icon?: IconName }> = {
  hint: { color: 'textMuted' },
  success: { color: 'textMuted', icon: 'checkmark' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'danger', icon: 'alert-circle' },
};

export function FieldMessage({
  tone,
  text,
  icon = toneAppearances[tone].icon,
  maxFontSizeMultiplier = MAX_FONT_MULTIPLIER,
}: FieldMessageProps): ReactNode {
  const { color } = toneAppearances[tone];
  useAnnouncement(tone === 'hint' ? null : text);
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} size={16} />
        </View>
      )}
      <AppText
        variant="caption"
        color={color}
        role={tone === 'error' ? 'alert' : undefined}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
