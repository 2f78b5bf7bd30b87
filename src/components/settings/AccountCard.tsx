import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentHome, useSession } from '@/startup/runtimeHooks';
import { createStyles, radii } from '@/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';

function getInitials(displayName: string): string {
  return displayName
    .trim()
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useSession();
  const home = useCurrentHome();
  return (
    <Card>
      <Row
        strong
        leading={
          <View aria-hidden style={styles.avatar}>
            <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.2}>
              {getInitials(user.displayName)}
            </AppText>
          </View>
        }
        title={user.displayName}
        subtitle={`${t(`settings.roles.${user.role}`)} · ${home.name}`}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
}));
