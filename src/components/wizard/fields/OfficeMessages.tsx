import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { FieldMessage } from '@/components/FieldMessage';
import { useDraft } from '../draftContext';
import { toOfficeMessage } from './useField';

/** The office's messages about the photo or a procedure, or about any part of it. */
export function OfficeMessages({ field }: { field: string }): ReactNode {
  const errors = useDraft(
    useShallow((state) =>
      state.officeErrors.filter((error) => `${error.field}.`.startsWith(`${field}.`)),
    ),
  );
  return errors.map((error) => (
    <FieldMessage key={`${error.field} ${error.code}`} {...toOfficeMessage(error)} />
  ));
}
