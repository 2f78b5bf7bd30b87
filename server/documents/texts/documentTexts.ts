import type { Language } from '@/shared/model/primitives';
import { en } from './en';
import { it } from './it';

export type DocumentTexts = typeof en;

export const documentTexts: Record<Language, DocumentTexts> = { en, it };
