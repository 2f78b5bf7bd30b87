import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, radii, usePalette } from '@/theme';
import { Touchable } from '../Touchable';

interface ShutterButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Touchable
      accessibilityLabel={t('camera.takePhoto')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.ring, isBusy && styles.busyRing]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={styles.disc} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  busyRing: { borderColor: colors.inputBorder },
  disc: { width: 60, height: 60, borderRadius: radii.pill, backgroundColor: colors.text },
}));
