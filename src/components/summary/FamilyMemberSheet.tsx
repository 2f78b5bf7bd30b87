import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { isFieldWithin } from '@/intake/form/isFieldWithin';
import { relationshipSchema } from '@/shared/model/options';
import type { FamilyMember } from '@/shared/model/serviceContent';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { Button } from '../Button';
import type { FieldMessageProps } from '../FieldMessage';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import type { PressHandler } from '../usePressGuard';
import { useDraft } from '../wizard/draftContext';
import { usualRelationships } from '../wizard/fields/ChoiceField';
import { inputPresets } from '../wizard/fields/inputPresets';
import { SuggestionChips } from '../wizard/fields/SuggestionChips';
import { toOfficeMessage } from '../wizard/fields/useField';
import { useRelationshipLabel } from './useRelationshipLabel';

type TextProperty = 'name' | 'phone';

interface FamilyMemberSheetProps {
  /** As it was typed. */
  member: FamilyMember;
  onChange: (changes: Partial<FamilyMember>) => void;
  onDelete: PressHandler;
  onClose: () => void;
}

export function FamilyMemberSheet({
  member,
  onChange,
  onDelete,
  onClose,
}: FamilyMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const getRelationshipLabel = useRelationshipLabel();
  const officeErrors = useDraft((state) => state.officeErrors);
  const issues = useDraft((state) => state.evaluation.issues);
  const isInDraft = useDraft((state) => state.draft.familyMembers.includes(member));
  const phoneRef = useRef<TextInput>(null);
  const [initialMember] = useState(member);
  const [isNew] = useState(!isInDraft);
  // No new message appears while the user types.
  const [areIssuesVisible, setAreIssuesVisible] = useState(isInDraft);
  const memberField = `familyMembers.${member.id}`;

  function getMessage(property: TextProperty): FieldMessageProps | null {
    const officeError = officeErrors.find(({ field }) => field === `${memberField}.${property}`);
    if (officeError) return toOfficeMessage(officeError);
    const issue = issues.find(({ field }) => field === `${memberField}.${property}`);
    if (!issue || !areIssuesVisible) return null;
    return { tone: 'error', text: formatIssueMessage(issue, language) };
  }

  function changeText(property: TextProperty, text: string): void {
    if (!getMessage(property)) setAreIssuesVisible(false);
    onChange({ [property]: text });
  }

  function handleDone(): void {
    if (issues.some(({ field }) => isFieldWithin(field, memberField))) setAreIssuesVisible(true);
    else onClose();
  }

  // The inputs are uncontrolled: a value that reached them through the sheet's portal would be
  // one render late, and would undo keystrokes.
  return (
    <Sheet
      visible
      title={t(isNew ? 'summary.family.newTitle' : 'summary.family.editTitle')}
      onClose={onClose}
      footer={
        <>
          {!isNew && <Button variant="danger" label={t('common.delete')} onPress={onDelete} />}
          <Button label={t('common.done')} onPress={handleDone} style={styles.doneButton} />
        </>
      }
    >
      <TextField
        {...inputPresets.text}
        label={t('summary.family.name')}
        required
        message={getMessage('name')}
        defaultValue={initialMember.name}
        onChangeText={(name) => changeText('name', name)}
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <TextField
        {...inputPresets.phone}
        ref={phoneRef}
        label={t('fields.principal.phone')}
        message={getMessage('phone')}
        defaultValue={initialMember.phone}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(phone) => changeText('phone', phone)}
      />
      <SelectField
        label={t('fields.principal.relationship')}
        options={relationshipSchema.options.map((value) => ({
          value,
          label: getRelationshipLabel(value),
        }))}
        value={member.relationship}
        onChange={(relationship) => onChange({ relationship })}
      />
      <SuggestionChips
        fieldLabel={t('fields.principal.relationship')}
        suggestions={usualRelationships}
        value={member.relationship}
        formatLabel={getRelationshipLabel}
        onChoose={(relationship) => onChange({ relationship })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ doneButton: { flex: 1 } });
