import { isEqual } from 'es-toolkit/predicate';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useLanguage } from '@/i18n/useLanguage';
import { normalizeFamilyMember } from '@/intake/draft/normalizeDraft';
import { relationshipSchema } from '@/shared/model/options';
import type { FamilyMember } from '@/shared/model/serviceContent';
import { formatIssueMessage } from '@/shared/rules/issueMessages';
import { checkFamilyMember } from '@/shared/rules/validateService';
import { Button } from '../Button';
import type { FieldMessageProps } from '../FieldMessage';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import type { PressHandler } from '../usePressGuard';
import { inputPresets } from '../wizard/fields/inputPresets';
import { useRelationshipLabel } from './useRelationshipLabel';

interface FamilyMemberSheetProps {
  member: FamilyMember;
  onSave: (member: FamilyMember) => void;
  /** Absent for a member who is being added. */
  onDelete?: PressHandler;
  onClose: () => void;
}

export function FamilyMemberSheet({
  member,
  onSave,
  onDelete,
  onClose,
}: FamilyMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const getRelationshipLabel = useRelationshipLabel();
  const phoneRef = useRef<TextInput>(null);
  const [input, setInput] = useState(member);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const normalizedMember = normalizeFamilyMember(input);
  const issues = checkFamilyMember(normalizedMember);

  function getMessage(property: 'name' | 'phone'): FieldMessageProps | null {
    const issue = wasSubmitted && issues.find(({ field }) => field.endsWith(`.${property}`));
    return issue ? { tone: 'error', text: formatIssueMessage(issue, language) } : null;
  }

  function handleSave(): void {
    setWasSubmitted(true);
    if (issues.length > 0) return;
    onSave(normalizedMember);
    onClose();
  }

  // The inputs are uncontrolled: a value that reached them through the sheet's portal would be
  // one render late, and would undo keystrokes.
  return (
    <Sheet
      visible
      title={t(onDelete ? 'summary.family.editTitle' : 'summary.family.newTitle')}
      hasUnsavedChanges={!isEqual(input, member)}
      onClose={onClose}
      footer={
        <>
          {onDelete && <Button variant="danger" label={t('common.delete')} onPress={onDelete} />}
          <Button label={t('common.save')} onPress={handleSave} style={styles.saveButton} />
        </>
      }
    >
      <TextField
        {...inputPresets.text}
        label={t('summary.family.name')}
        required
        message={getMessage('name')}
        defaultValue={member.name}
        onChangeText={(name) => setInput((current) => ({ ...current, name }))}
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <TextField
        {...inputPresets.phone}
        ref={phoneRef}
        label={t('fields.principal.phone')}
        message={getMessage('phone')}
        defaultValue={member.phone}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(phone) => setInput((current) => ({ ...current, phone }))}
      />
      <SelectField
        label={t('fields.principal.relationship')}
        options={relationshipSchema.options.map((value) => ({
          value,
          label: getRelationshipLabel(value),
        }))}
        value={input.relationship}
        onChange={(relationship) => setInput((current) => ({ ...current, relationship }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1 } });
