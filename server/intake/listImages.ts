import type { MediaKind, MediaReference } from '@/shared/model/media';
import type { ServiceContent } from '@/shared/model/serviceContent';

interface ServiceImage extends MediaReference {
  kind: MediaKind;
  /** The field of a validation error about this image. */
  field: string;
}

function toImage(
  kind: MediaKind,
  field: string,
  { id, remoteKey, sha256 }: MediaReference,
): ServiceImage {
  return { kind, field, id, remoteKey, sha256 };
}

export function listImages({ photo, signatures }: ServiceContent): ServiceImage[] {
  const signatureImages = signatures.map((signature) =>
    toImage('signature', `signatures.${signature.signerId}`, signature),
  );
  return photo ? [toImage('photo', 'photo', photo), ...signatureImages] : signatureImages;
}
