import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { MemoryImage } from '../MemoryImage';

export function FullSizePhoto({ jpegBytes }: { jpegBytes: Uint8Array }): ReactNode {
  const { t } = useTranslation();
  return (
    <MemoryImage
      kind="photo"
      bytes={jpegBytes}
      label={t('photo.title')}
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1, margin: spacing.lg } });
