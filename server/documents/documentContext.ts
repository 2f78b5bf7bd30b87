import { createContext, use } from 'react';
import type { Language } from '@/shared/model/primitives';
import type { ServiceContent } from '@/shared/model/serviceContent';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { fillTemplate } from '@/shared/rules/template';
import { optionLabels } from '@/shared/text/optionLabels';
import { formatNumericDate } from '@/shared/time/calendarDate';
import { toWallTime } from '@/shared/time/zonedTime';
import { type DocumentTexts, documentTexts } from './texts/documentTexts';

/** Everything that a document prints. */
export interface DocumentData {
  reference: string;
  content: ServiceContent;
  ruleSet: RuleSet;
  /** `data:` URIs by media `id`. */
  imageUris: Map<string, string>;
  printedAt: Date;
}

interface DocumentScope extends DocumentData {
  texts: DocumentTexts;
  labels: (typeof optionLabels)[Language];
  formatDateTime: (instant: string) => string;
}

export const DocumentContext = createContext<DocumentData | null>(null);

/** Returns the document's data, with the words and the time zone of its funeral home. */
export function useDocument(): DocumentScope {
  const data = use(DocumentContext);
  if (!data) throw new Error('useDocument requires a DocumentContext provider');
  const { language, timeZone } = data.ruleSet;
  const texts = documentTexts[language];

  function formatDateTime(instant: string): string {
    const { date, time } = toWallTime(instant, timeZone);
    return fillTemplate(texts.dateAndTime, { date: formatNumericDate(date), time });
  }

  return { ...data, texts, labels: optionLabels[language], formatDateTime };
}
