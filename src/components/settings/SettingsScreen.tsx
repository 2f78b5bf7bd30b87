import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHomes } from '@/startup/runtimeHooks';
import { spacing, useLayout } from '@/theme';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenScrollView } from '../ScreenScrollView';
import { ScreenTitle } from '../ScreenTitle';
import { SectionLabel } from '../SectionLabel';
import { HomeList } from '../shell/HomeList';
import { SessionWarnings } from '../shell/SessionWarnings';
import { AboutCard } from './AboutCard';
import { AccountCard } from './AccountCard';
import { AppearanceCard } from './AppearanceCard';
import { DeviceCard } from './DeviceCard';
import { SignOutCard } from './SignOutCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const hasSeveralHomes = useHomes().length > 1;
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <ScreenFrame>
      <ScreenScrollView>
        <ScreenTitle title={t('shell.tabs.settings')} />
        <SessionWarnings />
        <AccountCard />
        {hasSeveralHomes && (
          <>
            <SectionLabel>{t('settings.funeralHome')}</SectionLabel>
            <HomeList />
          </>
        )}
        <View style={isWide ? styles.columns : styles.column}>
          <View style={columnStyle}>
            <SectionLabel>{t('settings.thisDevice')}</SectionLabel>
            {/* A tab stays mounted, so the key makes each visit read the device again. */}
            <DeviceCard key={String(isFocused)} />
          </View>
          <View style={columnStyle}>
            <SectionLabel>{t('settings.appearance')}</SectionLabel>
            <AppearanceCard />
          </View>
        </View>
        <SectionLabel>{t('settings.about')}</SectionLabel>
        <AboutCard />
        <SignOutCard />
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { gap: spacing.md },
  wideColumn: { flex: 1 },
});
