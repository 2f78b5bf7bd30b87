import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { AppDependencies } from '@/device/appDependencies';
import type { CameraSubject, ViewfinderProps } from '@/device/camera';
import type { Permission } from '@/device/permission';
import type { TemporaryImage } from '@/device/temporaryImages';
import type { RecognizedLine } from '@/device/textRecognizer';
import { deceasedIdCard, principalIdCard } from '../sampleCards/sampleCards';
import { drawCardOnTable, drawPortrait } from './drawSamples';

const PIXELS_PER_DP = 2;

/** Granted unless the browser's site settings block the camera. */
const getPermissionStatus: Permission['getStatus'] = async () => {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'denied' ? 'blocked' : 'granted';
};

/**
 * A camera that sees a fictional identity card, and a recogniser that returns the side which was
 * captured last. Scans alternate between two people, starting with the principal.
 */
export function createSampleCamera(): Pick<AppDependencies, 'camera' | 'textRecognizer'> {
  let [scannedCard, nextCard] = [deceasedIdCard, principalIdCard];
  let capturedLines: RecognizedLine[] = [];

  function getVisibleLines(subject: CameraSubject): RecognizedLine[] {
    return subject === 'document_front' ? nextCard.frontLines : scannedCard.backLines;
  }

  function drawSubject(context: CanvasRenderingContext2D, subject: CameraSubject): void {
    const { canvas } = context;
    canvas.width = canvas.clientWidth * PIXELS_PER_DP;
    canvas.height = canvas.clientHeight * PIXELS_PER_DP;
    if (subject === 'portrait') drawPortrait(context, canvas);
    else drawCardOnTable(context, getVisibleLines(subject), subject === 'document_front');
  }

  function captureCanvas(canvas: HTMLCanvasElement | null, subject: CameraSubject): TemporaryImage {
    if (!canvas) throw new Error('captureImage was called on an unmounted viewfinder');
    capturedLines = getVisibleLines(subject);
    if (subject === 'document_front') [scannedCard, nextCard] = [nextCard, scannedCard];
    return { uri: canvas.toDataURL('image/jpeg'), width: canvas.width, height: canvas.height };
  }

  function Viewfinder({ ref, subject, isTorchOn, onReady }: ViewfinderProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => reportReady(), []);
    useEffect(() => {
      const context = canvasRef.current?.getContext('2d');
      if (!context) return;
      const observer = new ResizeObserver(() => drawSubject(context, subject));
      observer.observe(context.canvas);
      return () => observer.disconnect();
    }, [subject]);
    useImperativeHandle(ref, () => ({
      captureImage: async () => captureCanvas(canvasRef.current, subject),
    }));

    const filter = isTorchOn ? 'brightness(1.1)' : 'brightness(0.92)';
    return (
      <canvas
        ref={canvasRef}
        style={{ position: 'absolute', width: '100%', height: '100%', filter }}
      />
    );
  }

  return {
    camera: {
      permission: { getStatus: getPermissionStatus, request: getPermissionStatus },
      Viewfinder,
    },
    textRecognizer: { recognizeLines: async () => capturedLines },
  };
}
