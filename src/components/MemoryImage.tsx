import { fromByteArray } from 'base64-js';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { mediaFormats, type MediaKind } from '@/shared/model/media';

interface MemoryImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  bytes: Uint8Array;
  kind: MediaKind;
  /** The accessible name. */
  label: string;
}

/** Shows image bytes with no file and no cache entry, so that no copy outlives the wipe. */
export function MemoryImage({ bytes, kind, label, ...imageProps }: MemoryImageProps): ReactNode {
  const source = useMemo(
    () => ({ uri: `data:${mediaFormats[kind].contentType};base64,${fromByteArray(bytes)}` }),
    [bytes, kind],
  );
  return (
    <Image
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      source={source}
      cachePolicy="none"
      {...imageProps}
    />
  );
}
