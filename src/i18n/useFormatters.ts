import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(timeZone: string): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(t, language, timeZone), [t, language, timeZone]);
}
