import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { SaveState } from '@/intake/autosave/createAutosave';
import { type ColorName, spacing, useLayout } from '@/theme';
import { useDraft } from '../draftContext';

/** With larger text, the label and the status badge no longer fit the left pane. */
const MAX_LABEL_FONT_SCALE = 1.2;

const appearances: Record<SaveState, { icon: IconName; color: ColorName }> = {
  saved: { icon: 'checkmark', color: 'textMuted' },
  saving: { icon: 'sync-outline', color: 'textMuted' },
  failed: { icon: 'alert-circle', color: 'danger' },
};

export function SaveIndicator(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const saveState = useDraft((state) => state.saveState);
  const { icon, color } = appearances[saveState];
  const label = t(`wizard.saveState.${saveState}`);
  return (
    <View accessible accessibilityLabel={label} style={styles.indicator}>
      <Icon name={icon} color={color} size={16} />
      {!isCompact && fontScale <= MAX_LABEL_FONT_SCALE && (
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
