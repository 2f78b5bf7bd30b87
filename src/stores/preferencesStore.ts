import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSecureEntry } from '@/auth/secureEntry';
import type { AppDependencies } from '@/device/appDependencies';
import { type Language, languageSchema } from '@/shared/model/primitives';
import { themePreferenceSchema } from '@/theme/themePreference';

export const languagePreferenceSchema = z.enum(['system', ...languageSchema.options]);

const preferencesSchema = z.object({
  theme: themePreferenceSchema,
  language: languagePreferenceSchema,
});
type Preferences = z.infer<typeof preferencesSchema>;

/** The device's preferences. They apply before sign-in, so they are in no user's database. */
export interface PreferencesState {
  preferences: Preferences;
  /** Never rejects: the defaults stay when the secure store cannot be read. */
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageCodes: string[],
): Language {
  const languages = [preference, ...deviceLanguageCodes].map(
    (code) => languageSchema.safeParse(code).data,
  );
  return languages.find(Boolean) ?? 'en';
}

export function createPreferencesStore({
  secureStore,
  crashReporter,
}: AppDependencies): StoreApi<PreferencesState> {
  const entry = createSecureEntry(secureStore, 'preferences', preferencesSchema);
  const reportError = (error: unknown): void => crashReporter.reportError(error, 'preferences');

  return createStore<PreferencesState>((set, get) => ({
    preferences: { theme: 'system', language: 'system' },

    async loadPreferences() {
      const preferences = await entry.read().catch(reportError);
      if (preferences) set({ preferences });
    },

    updatePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences });
      entry.write(preferences).catch(reportError);
    },
  }));
}
