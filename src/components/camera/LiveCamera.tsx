import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { CameraSubject, ViewfinderHandle } from '@/device/camera';
import { useDependencies } from '@/startup/runtimeHooks';
import { createStyles, radii, spacing } from '@/theme';
import { AppText } from '../AppText';
import { Button, type ButtonAction } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { readableColumn } from '../readableColumn';
import { ScreenFrame } from '../ScreenFrame';
import { TopBar } from '../TopBar';
import { useAnnouncement } from '../useAnnouncement';
import { usePressGuard } from '../usePressGuard';
import { CameraUnavailable } from './CameraUnavailable';
import { ShutterButton } from './ShutterButton';
import { useViewfinderStart } from './useViewfinderStart';

export interface LiveCameraProps {
  subject: CameraSubject;
  eyebrow: string;
  title: string;
  hint: string;
  /** Why the last photo was refused. It replaces `hint`. */
  warning?: { title: string; message: string };
  /** Drawn over the live picture. */
  overlay?: ReactNode;
  /** The buttons on either side of the shutter. */
  leadingAction?: ButtonAction;
  trailingAction?: ButtonAction;
  /** The way forward without a camera. */
  fallbackAction: ButtonAction;
  /** Must delete the file at `uri`. It is called even if the screen closed during the capture. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function LiveCamera(props: LiveCameraProps): ReactNode {
  const { leadingAction, trailingAction, fallbackAction, onCapture, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, crashReporter, playLightHaptic } = useDependencies();
  const { status, attemptIndex, markReady, markFailed, restartViewfinder } = useViewfinderStart();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);
  useAnnouncement(props.title);

  async function capturePhoto(): Promise<void> {
    setHasCaptureFailed(false);
    try {
      const image = await viewfinderRef.current?.captureImage();
      // The shutter is silent, so this tells the user that the phone can move again.
      playLightHaptic();
      if (image) await onCapture(image.uri);
    } catch (error) {
      crashReporter.reportError(error, 'capturePhoto');
      setHasCaptureFailed(true);
    }
  }
  const { handlePress, isPending } = usePressGuard(capturePhoto);

  if (status === 'failed') {
    return (
      <CameraUnavailable
        title={t('camera.startFailed.title')}
        message={t('camera.startFailed.message')}
        action={{ label: t('common.retry'), onPress: restartViewfinder }}
        fallbackAction={fallbackAction}
        onClose={onClose}
      />
    );
  }

  const warning = hasCaptureFailed
    ? { title: t('camera.captureFailed.title'), message: t('camera.captureFailed.message') }
    : props.warning;
  return (
    <ScreenFrame edges={['top', 'left', 'right', 'bottom']}>
      <TopBar navigation="close" onNavigate={onClose}>
        <IconButton
          accessibilityRole="switch"
          aria-checked={isTorchOn}
          variant="filled"
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'onAccent' : 'text'}
          label={t('camera.torch')}
          style={isTorchOn && styles.activeTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </TopBar>
      <View style={styles.column}>
        <ScrollView alwaysBounceVertical={false} style={styles.instructions}>
          <AppText variant="eyebrow">{props.eyebrow}</AppText>
          <AppText role="heading" variant="heading">
            {props.title}
          </AppText>
          {warning ? (
            <View style={[styles.warning, isPending && styles.outdated]}>
              <Notice tone="warning" {...warning} />
            </View>
          ) : (
            <AppText variant="caption" color="textMuted">
              {props.hint}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.viewfinder}>
          <camera.Viewfinder
            key={attemptIndex}
            ref={viewfinderRef}
            subject={props.subject}
            isTorchOn={isTorchOn}
            onReady={markReady}
            onError={markFailed}
          />
          {props.overlay}
        </View>
        <View style={styles.controls}>
          <View style={styles.sideAction}>
            {leadingAction && <Button variant="text" disabled={isPending} {...leadingAction} />}
          </View>
          <ShutterButton isBusy={isPending || status === 'starting'} onPress={handlePress} />
          <View style={styles.sideAction}>
            {trailingAction && <Button variant="text" disabled={isPending} {...trailingAction} />}
          </View>
        </View>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  activeTorch: { backgroundColor: colors.accent },
  column: { ...readableColumn, flex: 1, gap: spacing.lg, paddingBottom: spacing.lg },
  // It scrolls only at large font sizes, which would leave the viewfinder no room.
  instructions: { flexGrow: 0 },
  viewfinder: {
    flex: 1,
    minHeight: 180,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  warning: { marginTop: spacing.sm },
  outdated: { opacity: 0.4 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  sideAction: { flex: 1 },
}));
