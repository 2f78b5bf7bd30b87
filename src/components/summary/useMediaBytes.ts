import { invariant } from 'es-toolkit/util';
import { useCallback } from 'react';
import type { MediaKind } from '@/shared/model/media';
import { useUserRuntime } from '@/startup/runtimeHooks';
import { type AsyncValue, useAsyncValue } from '../useAsyncValue';

/** Where the images of one service are. */
export interface MediaSource {
  homeId: string;
  remoteId: string | null;
  /** Reads an image that this device holds. Absent for an office copy, which has none. */
  readMedia?: (mediaId: string) => Promise<Uint8Array | null>;
}

/** Reads an image from the device or, when only the office holds it, downloads it into memory. */
export function useMediaBytes(
  kind: MediaKind,
  mediaId: string,
  { homeId, remoteId, readMedia }: MediaSource,
): AsyncValue<Uint8Array> {
  const { api } = useUserRuntime();
  return useAsyncValue(
    useCallback(async () => {
      const localBytes = await readMedia?.(mediaId);
      if (localBytes) return localBytes;
      invariant(remoteId, `Media not found: mediaId=${mediaId}`);
      return api.downloadMedia(homeId, { remoteId, kind, mediaId });
    }, [api, homeId, remoteId, readMedia, kind, mediaId]),
  );
}
