import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { InkStore } from '@/intake/signature/inkStore';
import type { Signer } from '@/shared/rules/signers';
import { spacing, useLayout } from '@/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import type { PressHandler } from '../usePressGuard';

interface PadHeaderProps {
  signer: Signer;
  inkStore: InkStore;
  /** Translates into the signer's language. */
  t: TFunction;
  onClose: PressHandler;
}

export function PadHeader({ signer, inkStore, t, onClose }: PadHeaderProps): ReactNode {
  const { isTablet, isCompact } = useLayout();
  const isRotated = useStore(inkStore, (ink) => ink.isRotated);
  const { width, height } = useWindowDimensions();
  const phoneNameVariant = isCompact || width > height ? 'bodyStrong' : 'heading';
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="eyebrow">
          {t(signer.type === 'principal' ? 'steps.principal' : 'signature.familyMember')}
        </AppText>
        <AppText role="heading" variant={isTablet ? 'title' : phoneNameVariant} numberOfLines={3}>
          {signer.name}
        </AppText>
      </View>
      {(isTablet || isRotated) && (
        <Button
          variant="neutral"
          icon="sync-outline"
          label={t(isRotated ? 'signature.turnBack' : 'signature.faceFamily')}
          onPress={inkStore.getState().toggleRotation}
        />
      )}
      <IconButton variant="filled" icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  texts: { flex: 1, paddingTop: 2 },
});
