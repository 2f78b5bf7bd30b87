import { nativeModules } from './mocks/nativeModules';
import { render } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { expoCamera } from '@/device/adapters/expoCamera';
import { expoGalleryPicker } from '@/device/adapters/expoGalleryPicker';
import { expoImageResizer } from '@/device/adapters/expoImageResizer';
import { mlKitTextRecognizer } from '@/device/adapters/mlKitTextRecognizer';
import type { ViewfinderHandle } from '@/device/camera';
import { imageManipulatorState } from './mocks/imageManipulatorMock';

const IMAGE_URI = 'file:///cache/Camera/photo.jpg';

describe('expoCamera', () => {
  it.each([
    { granted: true, canAskAgain: true, expectedStatus: 'granted' },
    { granted: false, canAskAgain: true, expectedStatus: 'askable' },
    { granted: false, canAskAgain: false, expectedStatus: 'blocked' },
  ])('reports the permission as $expectedStatus', async ({ expectedStatus, ...response }) => {
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue(response as PermissionResponse);
    expect(await expoCamera.permission.getStatus()).toBe(expectedStatus);
  });

  function renderViewfinder() {
    const ref = createRef<ViewfinderHandle>();
    const props = { isTorchOn: false, onReady: jest.fn(), onError: jest.fn() };
    const { unmount } = render(
      <expoCamera.Viewfinder ref={ref} subject="document_front" {...props} />,
    );
    return { viewfinder: ref.current!, unmount };
  }

  it('captures a document silently and at full quality', async () => {
    const picture = { uri: IMAGE_URI, width: 3000, height: 4000, format: 'jpg' as const };
    const takePicture = jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue(picture);

    expect(await renderViewfinder().viewfinder.captureImage()).toEqual(picture);
    expect(takePicture).toHaveBeenCalledWith({ quality: 1, shutterSound: false });
  });

  it('rejects a capture after the viewfinder is unmounted', async () => {
    const { viewfinder, unmount } = renderViewfinder();
    unmount();
    await expect(viewfinder.captureImage()).rejects.toThrow('unmounted viewfinder');
  });
});

describe('expoGalleryPicker', () => {
  const { launchImageLibraryAsync, getPendingResultAsync } = nativeModules.ExponentImagePicker;
  const pickedResult = { canceled: false, assets: [{ uri: IMAGE_URI }] };

  it('returns the picked file', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce(pickedResult);
    expect(await expoGalleryPicker.pickImage()).toBe(IMAGE_URI);
  });

  it('stays pending on iOS while the picker is closing', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    launchImageLibraryAsync.mockResolvedValueOnce(pickedResult);

    const pickedUri = expoGalleryPicker.pickImage().finally(() => platform.restore());

    expect(await Promise.race([pickedUri, delay(0)])).toBeUndefined();
    expect(await pickedUri).toBe(IMAGE_URI);
  });

  it('returns null on cancel', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await expoGalleryPicker.pickImage()).toBeNull();
  });

  it('returns the file that was picked while the activity was destroyed', async () => {
    getPendingResultAsync.mockResolvedValueOnce(pickedResult);
    expect(await expoGalleryPicker.takePendingImage()).toBe(IMAGE_URI);
  });

  it('returns null for a pending pick that failed', async () => {
    getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_FAILED_TO_READ_FILE', message: '' });
    expect(await expoGalleryPicker.takePendingImage()).toBeNull();
  });
});

describe('expoImageResizer', () => {
  const { sourceSizes, unreleasedObjects, onSave } = imageManipulatorState;
  const options = { maxSidePx: 2000, quality: 0.8 };

  beforeEach(() => void sourceSizes.set(IMAGE_URI, { width: 3000, height: 4000 }));

  it.each([
    [3000, 4000, 1500, 2000],
    [4032, 3024, 2000, 1500],
    [640, 480, 640, 480],
    [12000, 2, 2000, 1],
  ])('turns %i x %i into %i x %i', async (width, height, expectedWidth, expectedHeight) => {
    sourceSizes.set(IMAGE_URI, { width, height });
    const image = await expoImageResizer.createJpeg(IMAGE_URI, options);
    expect(image).toMatchObject({ width: expectedWidth, height: expectedHeight });
  });

  it('saves a JPEG at the given quality', async () => {
    await expoImageResizer.createJpeg(IMAGE_URI, options);
    expect(onSave).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases every bitmap', async () => {
    await expoImageResizer.createJpeg(IMAGE_URI, options);
    expect(unreleasedObjects.size).toBe(0);
  });

  it('releases the context of a file that cannot be decoded', async () => {
    await expect(expoImageResizer.createJpeg('file:///notes.txt', options)).rejects.toThrow();
    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('mlKitTextRecognizer', () => {
  it('returns the text and frame of each line of each block', async () => {
    const frame = { left: 1, top: 2, right: 3, bottom: 4 };
    const createLine = (text: string) => ({ text, frame, recognizedLanguages: [], elements: [] });
    nativeModules.RNMLKitTextRecognition.recognizeText.mockResolvedValueOnce({
      blocks: [{ lines: ['COGNOME', 'BELLINI'].map(createLine) }, { lines: [createLine('ROSA')] }],
    });

    expect(await mlKitTextRecognizer.recognizeLines(IMAGE_URI)).toEqual([
      { text: 'COGNOME', frame },
      { text: 'BELLINI', frame },
      { text: 'ROSA', frame },
    ]);
  });
});
