import type { ReactNode } from 'react';
import { FieldMessage } from '@/components/FieldMessage';
import { useDraft } from '../draftContext';
import { toOfficeMessage } from './useField';

interface OfficeMessagesProps {
  includesField: (field: string) => boolean;
}

/** The office's messages about the photo or the procedures, which `useField` does not cover. */
export function OfficeMessages({ includesField }: OfficeMessagesProps): ReactNode {
  const officeErrors = useDraft((state) => state.officeErrors);
  const errors = officeErrors.filter(({ field }) => includesField(field));
  return errors.map((error) => (
    <FieldMessage key={`${error.field} ${error.code}`} {...toOfficeMessage(error)} />
  ));
}
