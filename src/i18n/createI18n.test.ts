import { flattenObject } from 'es-toolkit/object';
import { describe, expect, it } from 'vitest';
import { fieldPaths } from '@/shared/model/fields';
import { createI18n } from './createI18n';
import * as english from './en';
import { formatFieldLocation } from './fieldLocation';
import * as italian from './it';

const englishStrings: Record<string, string> = flattenObject({ ...english });
const italianStrings: Record<string, string> = flattenObject({ ...italian });

function listPlaceholders(text = '') {
  // A singular form may spell its count as a word.
  return (text.match(/{{\w+}}/g) ?? []).filter((name) => name !== '{{count}}').sort();
}

describe('createI18n', () => {
  it('returns independent instances that translate at once', () => {
    const instances = [createI18n('en'), createI18n('it')];
    expect(instances.map(({ t }) => t('status.to_send'))).toEqual(['To send', 'Da inviare']);
  });

  it('selects plural forms', () => {
    const { t } = createI18n('it');
    expect([1, 101].map((count) => t('common.age', { count }))).toEqual(['1 anno', '101 anni']);
  });

  it.each(["D'Angelo & <figli>", '{{name}}', '$t(common.cancel)', '$&'])(
    'inserts the value %s unchanged',
    (name) => {
      expect(createI18n('en').t('summary.call.label', { name })).toBe(`Call ${name}`);
    },
  );
});

describe('resources', () => {
  it('use the same placeholders in both languages', () => {
    const mismatchedKeys = Object.keys(englishStrings).filter(
      (key) =>
        listPlaceholders(englishStrings[key]).join() !==
        listPlaceholders(italianStrings[key]).join(),
    );
    expect(mismatchedKeys).toEqual([]);
  });

  it('have a label for every field', () => {
    expect(fieldPaths.filter((path) => !englishStrings[`fields.${path}`])).toEqual([]);
  });

  it('have no exclamation mark', () => {
    const strings = [...Object.values(englishStrings), ...Object.values(italianStrings)];
    expect(strings.filter((text) => text.includes('!'))).toEqual([]);
  });
});

describe('formatFieldLocation', () => {
  it.each([
    ['death.dateTime', 'death', 'Death · Date and time'],
    ['photo', 'deceased', 'Deceased · Photo'],
    ['signatures.principal', 'summary', 'Signatures'],
    ['familyMembers.7d1c.phone', 'summary', 'Family members'],
    ['funeral.hearsePlate', 'funeral', 'Funeral'],
  ] as const)('names %s in the step %s "%s"', (field, step, expected) => {
    expect(formatFieldLocation(createI18n('en').t, { field, step })).toBe(expected);
  });
});
