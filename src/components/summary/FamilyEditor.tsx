import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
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

const emptyMember = { name: '', relationship: null, phone: '', isNearestRelative: false };

export function FamilyEditor(): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useDependencies();
  const confirm = useConfirm();
  const actions = useDraftActions();
  const { familyMembers, signatures } = useDraft((state) => state.draft);
  const requestedId = useRequestedItemId('familyMembers');
  const editedMember = familyMembers.find(({ id }) => id === requestedId);
  const [newMember, setNewMember] = useState<FamilyMember | null>(null);

  async function deleteMember({ id, name }: FamilyMember): Promise<void> {
    const hasSigned = signatures.some(({ signerId }) => signerId === id);
    const isConfirmed = await confirm({
      title: t('summary.family.deleteTitle', { name }),
      message: t(hasSigned ? 'summary.family.deleteSignedMessage' : 'summary.family.deleteMessage'),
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
        {familyMembers.map((member) => (
          <FamilyMemberRow
            key={member.id}
            member={member}
            onEdit={() => actions.openField(`familyMembers.${member.id}`)}
          />
        ))}
        {familyMembers.length < MAX_FAMILY_MEMBER_COUNT && (
          <Row
            strong
            icon="person-add-outline"
            title={t('summary.family.add')}
            titleColor="accent"
            onPress={() =>
              setNewMember(newMember ?? { ...emptyMember, id: cryptography.createUuid() })
            }
          />
        )}
      </Card>
      {newMember && (
        <FamilyMemberSheet
          member={newMember}
          onSave={actions.saveFamilyMember}
          onClose={() => setNewMember(null)}
        />
      )}
      {editedMember && (
        <FamilyMemberSheet
          key={editedMember.id}
          member={editedMember}
          onSave={actions.saveFamilyMember}
          onDelete={() => deleteMember(editedMember)}
          onClose={actions.clearRequestedField}
        />
      )}
    </>
  );
}
