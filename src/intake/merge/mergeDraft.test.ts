import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDraftFromContent } from '@/intake/draft/createDraft';
import { normalizeDraft } from '@/intake/draft/normalizeDraft';
import type { Procedure, ServiceContent } from '@/shared/model/serviceContent';
import type { DraftFields } from '@/shared/model/serviceDraft';
import { checkSignatures } from '@/shared/rules/signatureRules';
import { keepSignaturesCurrent } from '@/shared/rules/signers';
import {
  addSignature,
  createFamilyMember,
  createSignedContent,
  type FieldValues,
  fixtureRuleSet as ruleSet,
} from '../../../test/support/fixtures/serviceFixtures';
import { changeFields } from '../../../test/support/sync/recordedService';
import type { MergeChoices } from './difference';
import { mergeDraft } from './mergeDraft';

const elena = createFamilyMember();
const base: ServiceContent = {
  ...createSignedContent({ 'funeral.burialType': 'earth' }),
  familyMembers: [elena],
};

const changeBase = (fields: FieldValues) => changeFields({ content: base }, fields).content;
const createPhoto = () => ({ id: randomUUID(), sha256: '', remoteKey: null, width: 4, height: 3 });

function changeProcedure(changes: Partial<Procedure>): ServiceContent {
  const [first, ...others] = base.procedures;
  return { ...base, procedures: [{ ...first, ...changes }, ...others] };
}

interface MergeCase {
  local?: ServiceContent;
  typedFields?: Partial<DraftFields>;
  office: ServiceContent;
  baseContent?: ServiceContent | null;
}

function mergeContents(
  { local = base, typedFields, office, baseContent = base }: MergeCase,
  choices?: MergeChoices,
) {
  const localDraft = createDraftFromContent(local, ruleSet.timeZone);
  Object.assign(localDraft.fields, typedFields);
  const input = { draft: localDraft, baseContent, officeContent: office, ruleSet };
  const { draft, differences } = mergeDraft(input, choices);
  return {
    draft,
    content: normalizeDraft(draft, ruleSet, office).content,
    clashes: differences.filter(({ changedBy }) => changedBy === 'both'),
  };
}

describe('fields', () => {
  it('reports both values of a clash', () => {
    const { clashes } = mergeContents({
      local: changeBase({ 'funeral.cemetery': 'Barcola' }),
      office: changeBase({ 'funeral.cemetery': "Sant'Anna" }),
    });

    expect(clashes).toMatchObject([
      { field: 'funeral.cemetery', local: 'Barcola', office: "Sant'Anna" },
    ]);
  });

  it('sees no clash in the same value typed in another way', () => {
    const { clashes } = mergeContents({
      typedFields: { 'funeral.dateTime': { date: '11.1.2027', time: '15.00' } },
      office: changeBase({ 'funeral.dateTime': '2027-01-11T14:00:00.000Z' }),
    });

    expect(clashes).toEqual([]);
  });

  it('keeps text that cannot be parsed', () => {
    const typedFields = { 'deceased.idDoc.issueDate': '31/02/20' };

    expect(mergeContents({ typedFields, office: base }).draft.fields).toMatchObject(typedFields);
  });

  it('reports no clash in a field that the merged values exclude', () => {
    const { clashes } = mergeContents({
      typedFields: { 'funeral.disposition': 'cremation' },
      office: changeBase({ 'funeral.burialType': 'family_tomb' }),
    });

    expect(clashes).toEqual([]);
  });

  it('without a base, asks only where both sides have different answers', () => {
    const { clashes } = mergeContents({
      baseContent: null,
      local: changeBase({ 'death.doctor': 'Sartori', 'deceased.birthPlace': 'Fiume' }),
      office: base,
    });

    expect(clashes).toMatchObject([{ field: 'deceased.birthPlace' }]);
  });
});

describe('family members', () => {
  it('merges the details of one member', () => {
    const { content } = mergeContents({
      local: { ...base, familyMembers: [{ ...elena, phone: '3400000002' }] },
      office: { ...base, familyMembers: [{ ...elena, name: 'Elena Vidali' }] },
    });

    expect(content.familyMembers).toEqual([
      { ...elena, phone: '3400000002', name: 'Elena Vidali' },
    ]);
  });

  it('applies the additions and the removals of both sides', () => {
    const [paolo, sara] = [
      createFamilyMember({ name: 'Paolo' }),
      createFamilyMember({ name: 'Sara' }),
    ];

    const { content, clashes } = mergeContents({
      local: { ...base, familyMembers: [paolo] },
      office: { ...base, familyMembers: [sara, elena] },
    });

    expect(content.familyMembers).toEqual([sara, paolo]);
    expect(clashes).toEqual([]);
  });

  it('asks before it drops a member who has signed here, and their signature', () => {
    const mergeCase = {
      local: addSignature(base, elena.id),
      office: { ...base, familyMembers: [] },
    };
    const field = `familyMembers.${elena.id}`;

    expect(mergeContents(mergeCase).clashes).toMatchObject([{ field }]);
    expect(mergeContents(mergeCase, { [field]: 'local' }).content).toEqual(mergeCase.local);
    expect(mergeContents(mergeCase, { [field]: 'office' }).content).toEqual(mergeCase.office);
  });
});

describe('procedures', () => {
  it('merges the state and the note of one procedure', () => {
    const { content } = mergeContents({
      local: changeProcedure({ state: 'done', isStateSetByUser: true }),
      office: changeProcedure({ note: 'At the desk' }),
    });

    expect(content.procedures[0]).toMatchObject({ state: 'done', note: 'At the desk' });
  });

  it('asks when both sides set a different state', () => {
    const { clashes } = mergeContents({
      local: changeProcedure({ state: 'done', isStateSetByUser: true }),
      office: changeProcedure({ state: 'not_needed', isStateSetByUser: true }),
    });

    expect(clashes).toMatchObject([{ local: 'done', office: 'not_needed' }]);
  });
});

describe('images', () => {
  it('keeps a photo that was taken here', () => {
    const photo = createPhoto();

    const { content } = mergeContents({ local: { ...base, photo }, office: base });

    expect(content.photo).toEqual(photo);
  });

  it.each(['local', 'office'] as const)('keeps the chosen %s photo of two new ones', (side) => {
    const contents = {
      local: { ...base, photo: createPhoto() },
      office: { ...base, photo: createPhoto() },
    };

    const { content } = mergeContents(contents, { photo: side });

    expect(content.photo).toEqual(contents[side].photo);
  });

  it("keeps the office's new photo over a local removal", () => {
    const office = { ...base, photo: createPhoto() };

    const { content } = mergeContents({ baseContent: { ...base, photo: createPhoto() }, office });

    expect(content.photo).toEqual(office.photo);
  });

  it('keeps the new signatures of both sides', () => {
    const local = addSignature(base, elena.id);
    const office = addSignature(base);

    const { content } = mergeContents({ local, office });

    expect(content.signatures).toEqual([office.signatures[0], local.signatures[1]]);
  });

  it('keeps the local signature when its signer also signed again elsewhere', () => {
    const local = addSignature(base);

    const { content } = mergeContents({ local, office: addSignature(base) });

    expect(content.signatures).toEqual(local.signatures);
  });

  it('voids no signature when the office corrects the name of the deceased', () => {
    const { content } = mergeContents({
      local: addSignature(base, elena.id),
      office: keepSignaturesCurrent(base, changeBase({ 'deceased.firstName': 'Rosina' })),
    });

    expect(content.signatures).toHaveLength(2);
    expect(checkSignatures(content)).toEqual([]);
  });

  it('leaves a signature outdated when the user changed its statement', () => {
    const { content } = mergeContents({
      typedFields: { 'funeral.disposition': 'cremation' },
      office: changeBase({ 'death.doctor': 'Sartori' }),
    });

    expect(checkSignatures(content)).toMatchObject([{ code: 'signature_outdated' }]);
  });
});
