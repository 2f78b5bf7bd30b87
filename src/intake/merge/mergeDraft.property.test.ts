import fc from 'fast-check';
import get from 'es-toolkit/compat/get';
import set from 'es-toolkit/compat/set';
import { mapValues } from 'es-toolkit/object';
import { expect, it } from 'vitest';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { normalizeDraft } from '@/intake/draft/normalizeDraft';
import type { ServiceContent } from '@/shared/model/serviceContent';
import {
  createFamilyMember,
  createUnsignedContent,
  fixtureRuleSet as ruleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import type { MergeSide, Versions } from './difference';
import { mergeDraft } from './mergeDraft';

const template = { ...createUnsignedContent(), familyMembers: [createFamilyMember()] };
const optionalMembers = [
  createFamilyMember({ name: 'Paolo' }),
  createFamilyMember({ name: 'Sara' }),
];

/** Three values for each path, so that the three versions agree and differ in every way. */
const valuesByPath: Record<string, unknown[]> = {
  'principal.phone': ['', '3400000001', '+40700000002'],
  'deceased.birthDate': [null, '1931-03-14', '1941-03-12'],
  'deceased.maritalStatus': [null, 'married', 'widowed'],
  'funeral.dateTime': [null, '2027-01-11T09:00:00.000Z', '2027-07-11T14:30:00.000Z'],
  'funeral.cemetery': ['', 'Barcola', "Sant'Anna"],
  'familyMembers.0.relationship': [null, 'child', 'sibling'],
  'procedures.0.note': ['', 'Requested', 'Collected'],
};
const paths = Object.keys(valuesByPath);

const contentArbitrary = fc
  .tuple(
    fc.record(mapValues(valuesByPath, (values) => fc.constantFrom(...values))),
    fc.subarray(optionalMembers),
  )
  .map(([values, members]): ServiceContent => {
    const content = structuredClone(template);
    for (const path of paths) set(content, path, values[path]);
    content.familyMembers.push(...members);
    return content;
  });

function assertForAllVersions(assertion: (versions: Versions<ServiceContent>) => void) {
  const versions = { base: contentArbitrary, local: contentArbitrary, office: contentArbitrary };
  fc.assert(fc.property(fc.record(versions), assertion), { seed: 4, numRuns: 60 });
}

/** Merges with `side` chosen for every clash. */
function mergeVersions(
  { base, local, office }: Versions<ServiceContent>,
  side: MergeSide = 'local',
) {
  const draft = createDraftFromContent(local, ruleSet.timeZone);
  const input = { draft, baseContent: base, officeContent: office, ruleSet };
  const clashes = mergeDraft(input).differences.filter(({ changedBy }) => changedBy === 'both');
  const choices = Object.fromEntries(clashes.map(({ field }) => [field, side]));
  return { clashes, ...normalizeDraft(mergeDraft(input, choices).draft, ruleSet, office) };
}

it("gives the office's version when nothing changed here", () => {
  assertForAllVersions(({ base, office }) => {
    expect(mergeVersions({ base, local: base, office }).content).toEqual(office);
  });
});

it.each([
  ['local', 'office'],
  ['office', 'local'],
] as const)('keeps every %s change, and each %s change that does not clash', (side, otherSide) => {
  assertForAllVersions((versions) => {
    const { content } = mergeVersions(versions, side);
    for (const path of paths) {
      const values = mapValues(versions, (version) => get(version, path));
      expect(get(content, path)).toBe(values[values[side] === values.base ? otherSide : side]);
    }
  });
});

it('asks exactly where all three versions differ', () => {
  assertForAllVersions((versions) => {
    const expectedPaths = paths.filter(
      (path) => new Set(Object.values(versions).map((version) => get(version, path))).size === 3,
    );
    expect(mergeVersions(versions).clashes).toHaveLength(expectedPaths.length);
  });
});

it('keeps a member whom either side added, and drops one whom either side removed', () => {
  assertForAllVersions((versions) => {
    const merged = mergeVersions(versions).content;
    for (const { id } of optionalMembers) {
      const has = mapValues({ ...versions, merged }, ({ familyMembers }) =>
        familyMembers.some((member) => member.id === id),
      );
      expect(has.merged).toBe(has.base ? has.local && has.office : has.local || has.office);
    }
  });
});
