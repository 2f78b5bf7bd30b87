import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { MediaReference, Photo } from '@/shared/model/media';
import type { FamilyMember } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import { PRINCIPAL_SIGNER_ID, type Signature } from '@/shared/model/signature';
import { getChangedSide, type MergeTarget, type ValueMerger, type Versions } from './difference';

/**
 * Images never clash. One that was added on this device exists nowhere else, so it is always kept,
 * and a removal gives way to the other side's new image.
 */
function mergeImage<Image extends MediaReference>(
  target: Omit<MergeTarget, 'kind'>,
  images: Versions<Image | null>,
  { resolveDifference }: ValueMerger,
): Image | null {
  const ids = mapValues(images, (image) => image?.id);
  if (ids.local === ids.office) return images.office;

  const changedSide = getChangedSide(ids);
  const sideWithImage = images.local ? 'local' : 'office';
  const side = resolveDifference({
    ...target,
    kind: 'presence',
    local: images.local !== null,
    office: images.office !== null,
    changedBy: changedSide === 'both' ? sideWithImage : changedSide,
  });
  return images[side];
}

export function mergePhoto(drafts: Versions<ServiceDraft>, merger: ValueMerger): Photo | null {
  const photos = mapValues(drafts, ({ photo }) => photo);
  return mergeImage({ field: 'photo' }, photos, merger);
}

/** `familyMembers` is the merged list. The signature of a removed member goes with them. */
export function mergeSignatures(
  drafts: Versions<ServiceDraft>,
  familyMembers: FamilyMember[],
  merger: ValueMerger,
): Signature[] {
  const signerIds = [PRINCIPAL_SIGNER_ID, ...familyMembers.map(({ id }) => id)];
  const signatures = [...drafts.office.signatures, ...drafts.local.signatures];

  return uniqBy(signatures, ({ signerId }) => signerId)
    .filter(({ signerId }) => signerIds.includes(signerId))
    .flatMap(({ signerId, facts }) => {
      const versions = mapValues(
        drafts,
        (draft) => draft.signatures.find((signature) => signature.signerId === signerId) ?? null,
      );
      const target = { field: `signatures.${signerId}`, subject: facts.signer };
      return mergeImage(target, versions, merger) ?? [];
    });
}
