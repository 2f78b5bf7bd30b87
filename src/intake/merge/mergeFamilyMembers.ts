import { uniqBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { FieldKind } from '@/shared/model/fields';
import type { FamilyMember } from '@/shared/model/serviceContent';
import type { ServiceDraft } from '@/shared/model/serviceDraft';
import { getChangedSide, type ValueMerger, type Versions } from './difference';

type MemberDetails = Omit<FamilyMember, 'id'>;

const emptyDetails: MemberDetails = {
  name: '',
  relationship: null,
  phone: '',
  isNearestRelative: false,
};

function mergeMemberDetails(
  { id, name: subject }: FamilyMember,
  versions: Versions<MemberDetails>,
  { mergeValue }: ValueMerger,
): FamilyMember {
  const mergeProperty = <Property extends keyof MemberDetails>(
    property: Property,
    kind: FieldKind,
  ): MemberDetails[Property] =>
    mergeValue(
      { field: `familyMembers.${id}.${property}`, kind, subject },
      mapValues(versions, (details) => details[property]),
    );

  return {
    id,
    name: mergeProperty('name', 'text'),
    relationship: mergeProperty('relationship', 'relationship'),
    phone: mergeProperty('phone', 'phone'),
    isNearestRelative: mergeProperty('isNearestRelative', 'flag'),
  };
}

export function mergeFamilyMembers(
  drafts: Versions<ServiceDraft>,
  merger: ValueMerger,
): FamilyMember[] {
  const members = [...drafts.office.familyMembers, ...drafts.local.familyMembers];

  return uniqBy(members, ({ id }) => id).flatMap((member) => {
    // Signing counts as a change, so that the user decides before a new signature is dropped.
    const versions = mapValues(drafts, ({ familyMembers, signatures }) => ({
      details: familyMembers.find(({ id }) => id === member.id),
      signatureId: signatures.find(({ signerId }) => signerId === member.id)?.id,
    }));
    const { base = emptyDetails, local, office } = mapValues(versions, ({ details }) => details);
    if (local && office) return [mergeMemberDetails(member, { base, local, office }, merger)];

    const side = merger.resolveDifference({
      field: `familyMembers.${member.id}`,
      kind: 'presence',
      subject: member.name,
      local: local !== undefined,
      office: office !== undefined,
      changedBy: getChangedSide(versions),
    });
    return versions[side].details ?? [];
  });
}
