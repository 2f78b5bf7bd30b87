import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { MediaReference, Photo } from '@/shared/model/media';
import type { FamilyMember } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import { PRINCIPAL_SIGNER_ID, type Signature } from '@/shared/model/signature';
import { getChangedSide, type MergeTarget, type ValueMerger, type Versions } from './difference';

/**
 * Keeps an image that was added on this device, which exists nowhere else. A new image on one side
 * overrides a removal on the other.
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

/** A service has one photo, so two new ones are a clash. */
export function mergePhoto(drafts: Versions<ServiceDraft>, merger: ValueMerger): Photo | null {
  const photos = mapValues(drafts, ({ photo }) => photo);
  const { base, local, office } = mapValues(photos, (photo) => photo?.id);
  if (local && office && local !== office && getChangedSide({ base, local, office }) === 'both') {
    const clash = { field: 'photo', kind: 'photo', local, office, changedBy: 'both' } as const;
    return photos[merger.resolveDifference(clash)];
  }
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
