import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { FieldMessageProps } from '@/components/FieldMessage';
import { TextField } from '@/components/TextField';
import { listTextSuggestions, type TextFieldPath } from '@/intake/autofill/textSuggestions';
import { fieldKinds } from '@/shared/model/fields';
import { useDraft } from '../draftContext';
import { FieldAnchor } from './FieldAnchor';
import type { CellSize } from './FieldRow';
import { useForm } from './formContext';
import { inputPresets } from './inputPresets';
import { SuggestionChips } from './SuggestionChips';
import { useField } from './useField';

interface TextInputFieldProps {
  path: TextFieldPath;
  size?: CellSize;
  /** Shown while the field has no issue and no office message. */
  hint?: FieldMessageProps | null;
  trailing?: ReactNode;
  returnKeyType?: 'next' | 'done';
  /** Follows the field, in its cell. */
  children?: ReactNode;
}

function formatEmailDomain(email: string): string {
  return email.slice(email.indexOf('@'));
}

export function TextInputField({
  path,
  size = 'long',
  hint,
  trailing,
  returnKeyType = 'next',
  children,
}: TextInputFieldProps): ReactNode {
  const form = useForm();
  const inputRef = useRef<TextInput>(null);
  const { setValue, message, ...field } = useField(path);
  // The suggestions stay mounted after a choice, so that a second tap hits the same one.
  const [textBeforeChoice, setTextBeforeChoice] = useState<string | null>(null);
  const suggestions = useDraft(
    useShallow(({ draft, evaluation, ruleSet }) =>
      listTextSuggestions(
        path,
        textBeforeChoice ?? draft.fields[path],
        evaluation.content,
        ruleSet,
      ),
    ),
  );

  function changeText(text: string): void {
    setTextBeforeChoice(null);
    setValue(text);
  }

  function chooseSuggestion(suggestion: string): void {
    setTextBeforeChoice(textBeforeChoice ?? field.value);
    setValue(suggestion);
  }

  return (
    <FieldAnchor field={path} size={size} inputRef={inputRef}>
      <TextField
        ref={inputRef}
        {...inputPresets[fieldKinds[path]]}
        {...field}
        message={message ?? hint}
        trailing={trailing}
        returnKeyType={returnKeyType}
        onChangeText={changeText}
        onSubmitEditing={() => form.focusNextInput(path)}
      />
      <SuggestionChips
        fieldLabel={field.label}
        suggestions={suggestions}
        formatLabel={fieldKinds[path] === 'email' ? formatEmailDomain : undefined}
        value={field.value}
        onChoose={chooseSuggestion}
      />
      {children}
    </FieldAnchor>
  );
}
