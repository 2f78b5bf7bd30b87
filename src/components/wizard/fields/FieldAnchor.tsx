import { type ReactNode, useEffect } from 'react';
import { useDraft } from '../draftContext';
import { type CellSize, FieldCell } from './FieldRow';
import { type InputRef, useForm } from './formContext';
import { useFieldRequest } from './useFieldRequest';

interface FieldAnchorProps {
  field: string;
  size: CellSize;
  inputRef?: InputRef;
  children: ReactNode;
}

/** The cell of a field. It is the target of `openField`, and of Return in the previous input. */
export function FieldAnchor({ field, size, inputRef, children }: FieldAnchorProps): ReactNode {
  const form = useForm();
  const isRequested = useDraft((state) => state.requestedField === field);
  const cellRef = useFieldRequest(isRequested, inputRef);

  useEffect(() => inputRef && form.registerInput(field, inputRef), [form, field, inputRef]);

  return (
    <FieldCell ref={cellRef} size={size}>
      {children}
    </FieldCell>
  );
}
