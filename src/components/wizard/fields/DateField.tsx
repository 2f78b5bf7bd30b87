import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { FieldMessageProps } from '@/components/FieldMessage';
import type { FieldPathOfKind } from '@/shared/model/fields';
import { useDraft } from '../draftContext';
import { DateOrTimeInput } from './DateOrTimeInput';
import { FieldAnchor } from './FieldAnchor';
import type { CellSize } from './FieldRow';
import { useForm } from './formContext';
import { useField } from './useField';

interface DateFieldProps {
  path: FieldPathOfKind<'date'>;
  size?: CellSize;
  returnKeyType?: 'next' | 'done';
  /** Where the picker of an empty field starts. The default is today. */
  pickerDefault?: string;
  /** Shown while the field has no issue and no office message. */
  hint?: FieldMessageProps | null;
}

export function DateField({
  path,
  size = 'medium',
  returnKeyType = 'next',
  pickerDefault,
  hint,
}: DateFieldProps): ReactNode {
  const form = useForm();
  const inputRef = useRef<TextInput>(null);
  const currentDate = useDraft((state) => state.currentDate);
  const { setValue, message, ...field } = useField(path);
  return (
    <FieldAnchor field={path} size={size} inputRef={inputRef}>
      <DateOrTimeInput
        ref={inputRef}
        mode="date"
        {...field}
        message={message ?? hint}
        pickerDefault={pickerDefault ?? currentDate}
        returnKeyType={returnKeyType}
        onChangeText={setValue}
        onSubmitEditing={() => form.focusNextInput(path)}
      />
    </FieldAnchor>
  );
}
