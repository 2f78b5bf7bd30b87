import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { MediaKind } from '@/shared/model/media';
import { createStyles, MIN_TOUCH_SIZE, radii, signatureColors, spacing, usePalette } from '@/theme';
import { Icon } from '../Icon';
import { MemoryImage } from '../MemoryImage';
import { type MediaSource, useMediaBytes } from './useMediaBytes';

interface ServiceImageProps {
  kind: MediaKind;
  mediaId: string;
  mediaSource: MediaSource;
  label: string;
}

/** The thumbnail of a photo or a signature. It has the same size while loading and offline. */
export function ServiceImage({ kind, mediaId, mediaSource, label }: ServiceImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = usePalette();
  const media = useMediaBytes(kind, mediaId, mediaSource);

  if (media.status === 'loaded') {
    return (
      <View style={styles[kind]}>
        <MemoryImage
          kind={kind}
          bytes={media.value}
          label={label}
          contentFit={kind === 'photo' ? 'cover' : 'contain'}
          style={styles.image}
        />
      </View>
    );
  }
  const isLoading = media.status === 'loading';
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${t(isLoading ? 'common.loading' : 'common.availableOnceOnline')}`}
      style={[styles[kind], styles.placeholder]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <Icon name="cloud-offline-outline" color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { width: 72, height: 90, borderRadius: radii.input, overflow: 'hidden' },
  signature: {
    width: 112,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: signatureColors.background,
  },
  image: { flex: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
