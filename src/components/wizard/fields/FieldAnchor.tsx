import { type ReactNode, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useDraft, useDraftActions } from '../draftContext';
import { type CellSize, FieldCell } from './FieldRow';
import { type InputRef, useForm } from './formContext';

interface FieldAnchorProps {
  field: string;
  size: CellSize;
  inputRef?: InputRef;
  children: ReactNode;
}

/** The cell of a field. It is the target of `openField`, and of Return in the previous input. */
export function FieldAnchor({ field, size, inputRef, children }: FieldAnchorProps): ReactNode {
  const form = useForm();
  const { clearRequestedField } = useDraftActions();
  const isRequested = useDraft((state) => state.requestedField === field);
  const cellRef = useRef<View>(null);

  useEffect(() => inputRef && form.registerInput(field, inputRef), [form, field, inputRef]);

  useEffect(() => {
    if (!isRequested) return;
    // A step that has just mounted has no native views to scroll or focus until the next frame.
    const frameId = requestAnimationFrame(() => {
      if (cellRef.current) form.scrollToView(cellRef.current);
      inputRef?.current?.focus();
      clearRequestedField();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRequested, form, inputRef, clearRequestedField]);

  return (
    <FieldCell ref={cellRef} size={size}>
      {children}
    </FieldCell>
  );
}
