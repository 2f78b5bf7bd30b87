import { invariant } from 'es-toolkit/util';
import { createContext, type RefObject, use } from 'react';
import type { TextInput, View } from 'react-native';
import type { FieldPath } from '@/shared/model/fields';

export type InputRef = RefObject<TextInput | null>;

/** What the fields of one step share. */
export interface Form {
  /** Returns the function that unregisters the input. */
  registerInput: (field: string, inputRef: InputRef) => () => void;
  /** Focuses the next text input in form order, or hides the keyboard after the last. */
  focusNextInput: (path: FieldPath) => void;
  scrollToView: (view: View) => void;
}

export const FormContext = createContext<Form | null>(null);

export function useForm(): Form {
  const form = use(FormContext);
  invariant(form, 'useForm requires a FormContext provider');
  return form;
}
