import { expect, it } from 'vitest';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import type { Language } from '@/shared/model/primitives';
import {
  createUnsignedContent,
  type FieldValues,
  FIXTURE_NOW,
} from '../../../test/support/fixtures/serviceFixtures';
import { buildReviewSection, type FormStep } from './reviewSections';

const timeZone = 'Europe/Rome';

function buildSection(step: FormStep, values: FieldValues = {}, language: Language = 'en') {
  const { t } = createI18n(language);
  const formatters = createFormatters(t, language, timeZone);
  const context = { t, language, formatters, timeZone, now: FIXTURE_NOW };
  const { headline, entries } = buildReviewSection(createUnsignedContent(values), step, context);
  return { headline, texts: Object.fromEntries(entries.map(({ label, text }) => [label, text])) };
}

it("lists every answer of a step under the person's name, and no unanswered field", () => {
  expect(buildSection('principal', { 'principal.idDoc.type': 'id_card' })).toEqual({
    headline: 'Marco Ferrante',
    texts: {
      Relationship: 'Child',
      'Tax code': 'FRRMRC62L02L424N',
      'Birth date': '2 July 1962\n64 years old',
      Phone: '+393400000001',
      Address: 'Via del Monte 7, Trieste',
      'Document type': 'Identity card',
    },
  });
});

it('writes options and dates in Italian', () => {
  expect(buildSection('death', {}, 'it')).toEqual({
    headline: 'Giovedì 7 gennaio 2027, 22:40',
    texts: { 'Tipo di luogo': 'Abitazione', Causa: 'Naturale' },
  });
});

it('gives the age of the deceased at death and not today', () => {
  const { texts } = buildSection('deceased', { 'deceased.birthDate': '1927-01-08' });
  expect(texts['Birth date']).toBe('8 January 1927\n99 years old');
});

it('gives no age for a birth after the death', () => {
  const { texts } = buildSection('deceased', { 'deceased.birthDate': '2031-03-14' });
  expect(texts['Birth date']).toBe('14 March 2031');
});

it('says that a person has no tax code', () => {
  const values = { 'deceased.taxCode': '', 'deceased.hasNoTaxCode': true };
  expect(buildSection('deceased', values).texts['Tax code']).toBe('No tax code');
});

it('says that a funeral without a date is still to be arranged', () => {
  expect(buildSection('funeral').headline).toBe('Date to be arranged');
});
