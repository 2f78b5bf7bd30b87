import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '@/startup/runtimeHooks';
import { languagePreferenceSchema } from '@/stores/preferencesStore';
import { themePreferenceSchema } from '@/theme/themePreference';
import { Card } from '../Card';
import { FieldFrame } from '../FieldFrame';
import { SegmentedControl } from '../SegmentedControl';

export function AppearanceCard(): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useStore(useRuntime().preferencesStore);
  return (
    <Card padded style={styles.card}>
      <FieldFrame label={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={themePreferenceSchema.options.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={languagePreferenceSchema.options.map((value) => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
      </FieldFrame>
    </Card>
  );
}

// Matches the height of the card beside it on a tablet.
const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
