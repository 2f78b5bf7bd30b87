import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createSignedContent,
  FIXTURE_NOW,
  fixtureRuleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { type FieldPath, getFieldValue, listFieldsOfKind } from '@/shared/model/fields';
import { MAX_TEXT_LENGTH } from '@/shared/model/limits';
import { serviceContentSchema } from '@/shared/model/serviceContent';
import type { DraftFields } from '@/shared/model/serviceDraft';
import { isBlockingIssue } from '@/shared/rules/issue';
import { createDraftFromContent } from './createDraft';
import { evaluateDraft } from './evaluateDraft';

function evaluateEdit(fields: Partial<DraftFields>, baseContent = createSignedContent()) {
  const draft = createDraftFromContent(baseContent, fixtureRuleSet.timeZone);
  return evaluateDraft(
    { ...draft, fields: { ...draft.fields, ...fields } },
    { ruleSet: fixtureRuleSet, now: FIXTURE_NOW, baseContent },
  );
}

afterEach(() => vi.unstubAllEnvs());

describe('evaluateDraft', () => {
  it.each<[FieldPath, unknown, string]>([
    ['deceased.taxCode', ' bll rso 31c54 g778e', 'BLLRSO31C54G778E'],
    ['principal.phone', '0039 340.000.00-01', '+393400000001'],
    ['principal.phone', '(040) 123/4567', '0401234567'],
    ['principal.email', 'Marco@Example.COM ', 'marco@example.com'],
    ['principal.idDoc.number', 'ca 00000 aa', 'CA00000AA'],
    ['death.doctor', "  Nicolo\u0300   D'Angelo ", "Nicolò D'Angelo"],
    ['death.doctor', 'Ștefan\u0000', 'Ștefan'],
    ['deceased.lastName', 'd’angelo', "D'Angelo"],
    ['deceased.firstName', 'NICOLÒ', 'Nicolò'],
    ['deceased.spouseName', 'Anna de Santis', 'Anna de Santis'],
    ['deceased.birthDate', '14 marzo 1931', '1931-03-14'],
    ['death.dateTime', { date: '7.1.2027', time: '9.30' }, '2027-01-07T08:30:00.000Z'],
  ])('normalises %s = %j', (path, input, expectedValue) => {
    expect(getFieldValue(evaluateEdit({ [path]: input }).content, path)).toBe(expectedValue);
  });

  it.each<[FieldPath, unknown, string]>([
    ['deceased.birthDate', '31/02/1931', 'date_nonexistent'],
    ['deceased.idDoc.expiryDate', '14/03', 'invalid_date'],
    ['funeral.dateTime', { date: '11/01/2027', time: '' }, 'time_missing'],
    ['funeral.dateTime', { date: '', time: '15' }, 'date_missing'],
    ['funeral.dateTime', { date: '11/01/2027', time: '25' }, 'invalid_time'],
    ['funeral.dateTime', { date: '28/03/2027', time: '02:30' }, 'time_skipped'],
    ['principal.idDoc.number', 'ß'.repeat(MAX_TEXT_LENGTH), 'too_long'],
  ])('blocks Send when %s cannot be parsed (%#)', (field, input, code) => {
    expect(evaluateEdit({ [field]: input }).issues).toEqual([{ field, code, severity: 'error' }]);
  });

  it('clears a field that another answer excludes', () => {
    expect(evaluateEdit({ 'funeral.crematorium': "Sant'Anna" }).content.funeral.crematorium).toBe(
      '',
    );
  });

  it('returns the office copy unchanged for an unedited draft', () => {
    const baseContent = createSignedContent({ 'death.dateTime': '2026-10-25T01:30:45.000Z' });
    expect(evaluateEdit({}, baseContent).content).toEqual(baseContent);
  });

  it.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Europe/Rome'])(
    'keeps a birth date unchanged on a device in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(evaluateEdit({ 'deceased.birthDate': '12/03/1941' }).content.deceased.birthDate).toBe(
        '1941-03-12',
      );
    },
  );

  it("allows Send only for content that the server's schema accepts", () => {
    const paths = fc.constantFrom(...listFieldsOfKind('text', 'code', 'phone', 'email', 'date'));
    const texts = fc.string({
      unit: fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit)),
      maxLength: MAX_TEXT_LENGTH,
      size: 'max',
    });
    fc.assert(
      fc.property(paths, texts, (path, text) => {
        const { content, issues } = evaluateEdit({ [path]: text });
        fc.pre(!issues.some(isBlockingIssue));
        expect(serviceContentSchema.safeParse(content).error).toBeUndefined();
      }),
      { seed: 1 },
    );
  });
});
