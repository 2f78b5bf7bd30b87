import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeFamilyMember } from '@/intake/draft/normalizeDraft';
import { MAX_FAMILY_MEMBER_COUNT } from '@/shared/model/limits';
import type { FamilyMember } from '@/shared/model/serviceContent';
import { useDependencies } from '@/startup/runtimeHooks';
import { Card } from '../Card';
import { useConfirm } from '../dialog/useConfirm';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { FamilyMemberRow } from './FamilyMemberRow';
import { FamilyMemberSheet } from './FamilyMemberSheet';
import { useRequestedItemId } from './useRequestedItemId';

function createEmptyMember(id: string): FamilyMember {
  return { id, name: '', relationship: null, phone: '', isNearestRelative: false };
}

/** A new member enters the draft with the first keystroke, and is autosaved like any field. */
export function FamilyEditor(): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useDependencies();
  const confirm = useConfirm();
  const actions = useDraftActions();
  const { familyMembers, signatures } = useDraft((state) => state.draft);
  const requestedId = useRequestedItemId('familyMembers');
  const editedMember = requestedId
    ? (familyMembers.find(({ id }) => id === requestedId) ?? createEmptyMember(requestedId))
    : null;

  const openSheet = (memberId: string): void => actions.openField(`familyMembers.${memberId}`);
  const hasSigned = (memberId: string): boolean =>
    signatures.some(({ signerId }) => signerId === memberId);

  function saveMember(member: FamilyMember): void {
    const isEmpty = isEqual(normalizeFamilyMember(member), createEmptyMember(member.id));
    if (isEmpty && !hasSigned(member.id)) actions.removeFamilyMember(member.id);
    else actions.saveFamilyMember(member);
  }

  async function deleteMember({ id }: FamilyMember): Promise<void> {
    const isConfirmed = await confirm({
      title: t('summary.family.deleteTitle'),
      message: t(`summary.family.${hasSigned(id) ? 'deleteSignedMessage' : 'deleteMessage'}`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    actions.removeFamilyMember(id);
    actions.clearRequestedField();
  }

  return (
    <>
      <SectionLabel>{t('fields.familyMembers')}</SectionLabel>
      <Card>
        {familyMembers.map(normalizeFamilyMember).map((member) => (
          <FamilyMemberRow key={member.id} member={member} onEdit={() => openSheet(member.id)} />
        ))}
        {familyMembers.length < MAX_FAMILY_MEMBER_COUNT && (
          <Row
            strong
            icon="person-add-outline"
            title={t('summary.family.add')}
            titleColor="accent"
            onPress={() => openSheet(cryptography.createUuid())}
          />
        )}
      </Card>
      {editedMember && (
        <FamilyMemberSheet
          key={editedMember.id}
          member={editedMember}
          onChange={(changes) => saveMember({ ...editedMember, ...changes })}
          onDelete={() => deleteMember(editedMember)}
          onClose={actions.clearRequestedField}
        />
      )}
    </>
  );
}
