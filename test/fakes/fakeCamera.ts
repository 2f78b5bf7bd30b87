import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { ViewfinderProps } from '@/device/camera';
import { createFakePermission } from './fakePermission';
import type { FakeImage, FakeTemporaryImages } from './fakeTemporaryImages';

/** What a viewfinder reports once it is mounted. */
type StartResult = 'ready' | 'error' | 'unresponsive';

export function createFakeCamera(temporaryImages: FakeTemporaryImages) {
  const queuedCaptures: (Partial<FakeImage> | Error)[] = [];
  let startResult: StartResult = 'ready';
  let mountCount = 0;
  let viewfinderProps: ViewfinderProps | null = null;

  async function captureImage() {
    const capture = queuedCaptures.shift();
    if (capture instanceof Error) throw capture;
    return temporaryImages.addImage(capture);
  }

  function Viewfinder(props: ViewfinderProps) {
    const { ref, onReady, onError } = props;
    const start = useEffectEvent(() => {
      mountCount += 1;
      if (startResult === 'ready') onReady();
      if (startResult === 'error') onError();
    });
    useImperativeHandle(ref, () => ({ captureImage }));
    useEffect(() => start(), []);
    useEffect(() => {
      viewfinderProps = props;
      return () => {
        viewfinderProps = null;
      };
    });
    return null;
  }

  return {
    permission: createFakePermission('granted'),
    Viewfinder,
    /** Sets the next captures, in order. With none queued, a capture has no text. */
    queueCaptures: (...captures: typeof queuedCaptures) => void queuedCaptures.push(...captures),
    setStartResult(value: StartResult) {
      startResult = value;
    },
    getMountCount: () => mountCount,
    /** Returns null while no viewfinder is mounted. */
    getViewfinderProps: () => viewfinderProps,
  };
}
