import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';
import { FamilyMemberRow } from './FamilyMemberRow';
import type { ReviewProps } from './ReviewCard';

export function FamilyReview({ content }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  if (content.familyMembers.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('fields.familyMembers')}</SectionLabel>
      <Card>
        {content.familyMembers.map((member) => (
          <FamilyMemberRow key={member.id} member={member} />
        ))}
      </Card>
    </>
  );
}
