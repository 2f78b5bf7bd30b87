import { Platform } from 'react-native';
import type { TextFieldProps } from '@/components/TextField';
import { MAX_TEXT_LENGTH } from '@/shared/model/limits';

type InputPreset = Omit<TextFieldProps, 'label'>;

/** The details are a family's: the system must not correct them or offer the user's own. */
export const privateInputProps = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
} satisfies InputPreset;

const singleLineProps = {
  ...privateInputProps,
  maxLength: MAX_TEXT_LENGTH,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies InputPreset;

export const inputPresets = {
  text: { ...singleLineProps, autoCapitalize: 'words' },
  code: {
    ...singleLineProps,
    autoCapitalize: 'characters',
    keyboardType: 'ascii-capable',
    mono: true,
  },
  phone: { ...singleLineProps, keyboardType: 'phone-pad', mono: true },
  email: { ...singleLineProps, autoCapitalize: 'none', keyboardType: 'email-address' },
  dateOrTime: {
    ...singleLineProps,
    // The numeric keypads of iOS have no slash, colon or Return key.
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    mono: true,
  },
} satisfies Record<string, InputPreset>;
