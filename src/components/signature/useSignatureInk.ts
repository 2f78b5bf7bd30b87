import { useEffect, useState } from 'react';
import { createInkStore, type InkStore } from '@/intake/signature/inkStore';
import { isSignatureLongEnough } from '@/intake/signature/strokes';
import { useDependencies } from '@/startup/runtimeHooks';
import { renderSignaturePng } from './renderSignaturePng';

interface SignatureInk {
  inkStore: InkStore;
  /** Why the last confirmation failed. It clears when the ink changes. */
  failure: 'tooShort' | 'saveFailed' | null;
  /** Resolves to whether the signature was saved. The ink is kept either way. */
  confirmInk: () => Promise<boolean>;
}

/** `savePng` resolves to whether it stored the signature. */
export function useSignatureInk(savePng: (pngBytes: Uint8Array) => Promise<boolean>): SignatureInk {
  const { crashReporter } = useDependencies();
  const [inkStore] = useState(createInkStore);
  const [failure, setFailure] = useState<SignatureInk['failure']>(null);

  useEffect(() => inkStore.subscribe(() => setFailure(null)), [inkStore]);

  async function confirmInk(): Promise<boolean> {
    const { strokes } = inkStore.getState();
    if (!isSignatureLongEnough(strokes)) {
      setFailure('tooShort');
      return false;
    }
    try {
      if (await savePng(renderSignaturePng(strokes))) return true;
    } catch (error) {
      crashReporter.reportError(error, 'saveSignature');
    }
    setFailure('saveFailed');
    return false;
  }

  return { inkStore, failure, confirmInk };
}
