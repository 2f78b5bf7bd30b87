// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '@/shared/model/primitives';
import * as en from './en';
import * as it from './it';

interface Resources {
  translation: typeof en;
}

// Makes an unknown key in a t() call a type error.
declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resources;
  }
}

const resources = {
  en: { translation: en },
  it: { translation: it },
} satisfies Record<Language, Resources>;

/** Returns an instance that is ready at once: its resources are bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // The strings are drawn as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
