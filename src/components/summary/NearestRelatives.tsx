import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listSigners, type Signer } from '@/shared/rules/signers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CheckboxRow } from '../CheckboxRow';
import { SectionLabel } from '../SectionLabel';
import { useDraft, useDraftActions } from '../wizard/draftContext';
import { FieldAnchor } from '../wizard/fields/FieldAnchor';
import { FieldRow } from '../wizard/fields/FieldRow';
import { useRelationshipLabel } from './useRelationshipLabel';

/** For a cremation, lets the operator tick whose statement gains the cremation paragraph. */
export function NearestRelatives(): ReactNode {
  const { t } = useTranslation();
  const getRelationshipLabel = useRelationshipLabel();
  const content = useDraft((state) => state.evaluation.content);
  const { setFields, saveFamilyMember } = useDraftActions();

  function setNearestRelative(signer: Signer, isNearestRelative: boolean): void {
    const member = content.familyMembers.find(({ id }) => id === signer.id);
    if (member) saveFamilyMember({ ...member, isNearestRelative });
    else setFields({ 'principal.isNearestRelative': isNearestRelative });
  }

  if (content.funeral.disposition !== 'cremation') return null;
  return (
    <>
      <SectionLabel>{t('summary.nearestRelatives.title')}</SectionLabel>
      <FieldRow>
        <FieldAnchor field="signatures" size="long">
          <Card padded>
            <AppText variant="caption" color="textMuted">
              {t('summary.nearestRelatives.explanation')}
            </AppText>

            {listSigners(content).map((signer) => {
              const name = signer.name || t('summary.noName');
              return (
                <CheckboxRow
                  key={signer.id}
                  label={name}
                  description={getRelationshipLabel(signer.relationship)}
                  accessibilityLabel={t('summary.nearestRelatives.checkbox', { name })}
                  checked={signer.facts.hasCremationParagraph}
                  onChange={(isChecked) => setNearestRelative(signer, isChecked)}
                />
              );
            })}
          </Card>
        </FieldAnchor>
      </FieldRow>
    </>
  );
}
