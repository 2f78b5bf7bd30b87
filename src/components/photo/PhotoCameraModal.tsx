import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type PhotoResult, type PreparedPhoto, preparePhoto } from '@/intake/photo/preparePhoto';
import { useDependencies } from '@/startup/runtimeHooks';
import { Button } from '../Button';
import { CameraScreen } from '../camera/CameraScreen';
import { FooterBar } from '../FooterBar';
import { ModalFrame } from '../ModalFrame';
import { ScreenFrame } from '../ScreenFrame';
import { TopBar } from '../TopBar';
import type { PressHandler } from '../usePressGuard';
import { FullSizePhoto } from './FullSizePhoto';

interface PhotoCameraModalProps {
  onAccept: (preparedPhoto: PreparedPhoto) => void;
  onOpenGallery: PressHandler;
  onClose: () => void;
}

export function PhotoCameraModal({
  onAccept,
  onOpenGallery,
  onClose,
}: PhotoCameraModalProps): ReactNode {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [result, setResult] = useState<PhotoResult>();

  return (
    <ModalFrame onRequestClose={onClose}>
      {result && 'photo' in result ? (
        <ScreenFrame>
          <TopBar navigation="close" title={t('photo.title')} onNavigate={onClose} />
          <FullSizePhoto jpegBytes={result.jpegBytes} />
          <FooterBar>
            <Button
              variant="neutral"
              label={t('camera.retake')}
              onPress={() => setResult(undefined)}
            />
            <Button
              label={t('photo.use')}
              style={styles.primaryButton}
              onPress={() => onAccept(result)}
            />
          </FooterBar>
        </ScreenFrame>
      ) : (
        <CameraScreen
          subject="portrait"
          eyebrow={t('steps.deceased')}
          title={t('photo.cameraTitle')}
          hint={t('photo.cameraHint')}
          warning={
            result && {
              title: t(`photo.problems.${result.problem}.title`),
              message: t(`photo.problems.${result.problem}.message`),
            }
          }
          permissionReason={t('photo.permissionReason')}
          fallbackAction={{ label: t('photo.chooseFromGallery'), onPress: onOpenGallery }}
          onCapture={async (uri) => setResult(await preparePhoto(uri, dependencies))}
          onClose={onClose}
        />
      )}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({ primaryButton: { flex: 1 } });
