import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { CypressMark } from '../CypressMark';
import { Icon } from '../Icon';
import { ScreenFrame } from '../ScreenFrame';
import { ScreenScrollView } from '../ScreenScrollView';

interface SignInFrameProps {
  prompt: string;
  children: ReactNode;
}

export function SignInFrame({ prompt, children }: SignInFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useLayout();
  const brand = (
    <>
      <CypressMark size={isTablet ? 128 : 72} />
      <AppText role="heading" variant="title" style={styles.appName}>
        {t('common.appName')}
      </AppText>
    </>
  );

  return (
    <View style={styles.panes}>
      {isTablet && (
        <View style={styles.brandPane}>
          {brand}
          <AppText variant="lead" color="textMuted" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </AppText>
        </View>
      )}
      <ScreenFrame edges={['top', 'bottom', 'left', 'right']}>
        <ScreenScrollView contentContainerStyle={styles.column}>
          <View style={styles.content}>
            <View style={styles.header}>
              {!isTablet && brand}
              <AppText
                variant={isTablet ? 'heading' : 'body'}
                color={isTablet ? 'text' : 'textMuted'}
              >
                {prompt}
              </AppText>
            </View>
            {children}
          </View>
          <View style={styles.footer}>
            <Icon name="lock-closed-outline" color="textMuted" size={16} />
            <AppText variant="caption" color="textMuted" style={styles.footerText}>
              {t('signIn.encryptionNote')}
            </AppText>
          </View>
        </ScreenScrollView>
      </ScreenFrame>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  brandPane: {
    width: '44%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  appName: { marginTop: spacing.lg },
  tagline: { maxWidth: 320 },
  column: { maxWidth: 460, paddingHorizontal: spacing.xl },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  header: { alignItems: 'flex-start' },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  footerText: { flexShrink: 1 },
}));
