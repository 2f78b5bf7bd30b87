import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { ModalFrame } from '../ModalFrame';
import { ScreenFrame } from '../ScreenFrame';
import { type MediaSource, useMediaBytes } from '../summary/useMediaBytes';
import { TopBar } from '../TopBar';
import { FullSizePhoto } from './FullSizePhoto';

interface PhotoViewerProps {
  photoId: string;
  mediaSource: MediaSource;
  onClose: () => void;
}

export function PhotoViewer({ photoId, mediaSource, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const media = useMediaBytes('photo', photoId, mediaSource);
  return (
    <ModalFrame onRequestClose={onClose}>
      <ScreenFrame edges={['top', 'left', 'right', 'bottom']}>
        <TopBar navigation="close" title={t('photo.title')} onNavigate={onClose} />
        {media.status === 'loading' && <LoadingState />}
        {media.status === 'loaded' && <FullSizePhoto jpegBytes={media.value} />}
        {media.status === 'failed' && (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('common.availableOnceOnline')}
            message={t('photo.unavailable')}
            action={{ label: t('common.retry'), onPress: media.reloadValue }}
          />
        )}
      </ScreenFrame>
    </ModalFrame>
  );
}
