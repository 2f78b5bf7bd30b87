import { Camera as CameraModule, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../camera';
import { toPermissionStatus } from './toPermissionStatus';

/** Compression artefacts cost a document its small print, but do not show in a scaled portrait. */
const JPEG_QUALITY = { document: 1, portrait: 0.9 };
/**
 * An iPhone Pro cannot focus on a card that is near enough to fill the frame. On iOS this gives
 * 1.5x to 2x. On Android the scale is linear in each device's maximum, so no value suits them all.
 */
const DOCUMENT_ZOOM = Platform.OS === 'ios' ? 0.14 : 0;

function Viewfinder({ ref, subject, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async captureImage() {
      const picture = await cameraRef.current?.takePictureAsync({
        quality: subject === 'portrait' ? JPEG_QUALITY.portrait : JPEG_QUALITY.document,
        shutterSound: false,
      });
      if (!picture) throw new Error('captureImage was called on an unmounted viewfinder');
      return picture;
    },
  }));

  // `autofocus` stays unset, because "on" focuses once and then locks.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={subject === 'portrait' ? 0 : DOCUMENT_ZOOM}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const expoCamera: Camera = {
  permission: {
    getStatus: async () => toPermissionStatus(await CameraModule.getCameraPermissionsAsync()),
    request: async () => toPermissionStatus(await CameraModule.requestCameraPermissionsAsync()),
  },
  Viewfinder,
};
