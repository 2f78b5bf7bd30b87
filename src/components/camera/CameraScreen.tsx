import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/startup/runtimeHooks';
import { ThemeProvider } from '@/theme';
import { LoadingState } from '../LoadingState';
import { ScreenFrame } from '../ScreenFrame';
import { TopBar } from '../TopBar';
import { CameraUnavailable } from './CameraUnavailable';
import { LiveCamera, type LiveCameraProps } from './LiveCamera';
import { useCameraPermission } from './useCameraPermission';

interface CameraScreenProps extends LiveCameraProps {
  /** Says what the camera is needed for. */
  permissionReason: string;
}

/** The content of a camera modal. The live camera is dark in both themes. */
export function CameraScreen({ permissionReason, ...cameraProps }: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = useDependencies();
  const { state, requestPermission } = useCameraPermission();
  const { fallbackAction, onClose } = cameraProps;

  if (state === 'askable' || state === 'blocked') {
    return (
      <CameraUnavailable
        title={t('camera.permissionTitle')}
        message={permissionReason}
        action={
          state === 'askable'
            ? { label: t('camera.allow'), onPress: requestPermission }
            : { label: t('common.openSettings'), onPress: () => systemLinks.openAppSettings() }
        }
        fallbackAction={fallbackAction}
        onClose={onClose}
      />
    );
  }
  return (
    <ThemeProvider preference="dark">
      <StatusBar style="light" />
      {state === 'granted' ? (
        <LiveCamera {...cameraProps} />
      ) : (
        <ScreenFrame>
          <TopBar navigation="close" onNavigate={onClose} />
          <LoadingState />
        </ScreenFrame>
      )}
    </ThemeProvider>
  );
}
