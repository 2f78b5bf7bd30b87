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
  const { entries, ...header } = buildReviewSection(createUnsignedContent(values), step, context);
  const texts = Object.fromEntries(entries.map(({ label, text }) => [label, text]));
  return { ...header, texts, detail: entries.at(-1)?.detail };
}

it("lists every answer of a step under the person's name, and no unanswered field", () => {
  expect(buildSection('principal', { 'principal.birthPlace': 'Trieste' })).toEqual({
    headline: 'Marco Ferrante',
    subtitle: 'Born in Trieste on 2 July 1962, 64 years old',
    texts: {
      Relationship: 'Child',
      'Tax code': 'FRRMRC62L02L424N',
      Phone: '+39 340 000 0001',
      Address: 'Via del Monte 7, Trieste',
    },
  });
});

it('combines the fields of an ID document in one entry', () => {
  const section = buildSection('principal', {
    'principal.idDoc.type': 'passport',
    'principal.idDoc.number': 'YA0000001',
    'principal.idDoc.issuer': 'Questura di Trieste',
    'principal.idDoc.issueDate': '2021-02-01',
    'principal.idDoc.expiryDate': '2031-01-31',
  });
  expect(section).toMatchObject({
    texts: { Passport: 'YA0000001' },
    detail: 'Questura di Trieste\nIssued 01/02/2021\nValid until 31/01/2031',
  });
});

it('writes options and dates in Italian', () => {
  expect(buildSection('death', {}, 'it')).toEqual({
    headline: 'Giovedì 7 gennaio 2027, 22:40',
    texts: { 'Tipo di luogo': 'Abitazione', Causa: 'Naturale' },
  });
});

it('gives the age of the deceased at death and not today', () => {
  const { subtitle } = buildSection('deceased', { 'deceased.birthDate': '1927-01-08' });
  expect(subtitle).toMatch(/8 January 1927, 99 years old$/);
});

it('gives no age for a birth after the death', () => {
  const { subtitle } = buildSection('deceased', { 'deceased.birthDate': '2031-03-14' });
  expect(subtitle).toMatch(/14 March 2031$/);
});

it('says that a person has no tax code', () => {
  const values = { 'deceased.taxCode': '', 'deceased.hasNoTaxCode': true };
  expect(buildSection('deceased', values).texts['Tax code']).toBe('No tax code');
});

it('says that a funeral without a date is still to be arranged', () => {
  expect(buildSection('funeral').headline).toBe('Date to be arranged');
});
