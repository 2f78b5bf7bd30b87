import { Camera as CameraModule, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../camera';
import { toPermissionStatus } from './toPermissionStatus';

/** Compression artefacts cost a document its small print, but do not show in a scaled portrait. */
const JPEG_QUALITY = { document: 1, portrait: 0.9 };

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
