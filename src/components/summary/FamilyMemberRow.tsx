import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyMember } from '@/shared/model/serviceContent';
import { Row } from '../Row';
import { CallButton } from './CallButton';
import { formatPhone } from './formatPhone';
import { useRelationshipLabel } from './useRelationshipLabel';

interface FamilyMemberRowProps {
  member: FamilyMember;
  /** Without it, the row is read-only and offers a call. */
  onEdit?: () => void;
}

export function FamilyMemberRow({ member, onEdit }: FamilyMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const getRelationshipLabel = useRelationshipLabel();
  const { relationship, phone } = member;
  const name = member.name || t('summary.noName');
  const subtitle = compact([getRelationshipLabel(relationship), formatPhone(phone)]).join(' · ');
  return onEdit ? (
    <Row
      strong
      title={name}
      subtitle={subtitle}
      hasChevron
      accessibilityLabel={t('summary.family.edit', { name })}
      onPress={onEdit}
    />
  ) : (
    <Row strong title={name} subtitle={subtitle} trailing={<CallButton {...member} />} />
  );
}
