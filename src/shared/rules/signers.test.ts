import { describe, expect, it } from 'vitest';
import {
  createSignedContent,
  createUnsignedContent,
  type FieldValues,
} from '../../../test/support/fixtures/serviceFixtures';
import { hasSignedCremationParagraph, keepSignaturesCurrent, listSigners } from './signers';

const signedContent = createSignedContent();

function editSignedContent(values: FieldValues) {
  return { ...createUnsignedContent(values), signatures: signedContent.signatures };
}

describe('listSigners', () => {
  it.each<[string, FieldValues]>([
    ['deceased', { 'deceased.firstName': 'Rosina' }],
    ['signer', { 'principal.firstName': 'Mario' }],
    ['disposition', { 'funeral.disposition': 'cremation' }],
  ])('marks a signature outdated when the fact %s changes', (expectedFact, values) => {
    expect(listSigners(editSignedContent(values))[0].changedFacts).toEqual([expectedFact]);
  });

  it.each<[string, FieldValues]>([
    ['a field that the statement does not mention', { 'funeral.cemetery': "Sant'Anna" }],
    ['the capitalisation of a name', { 'deceased.lastName': 'BELLINI' }],
  ])('keeps a signature current after a change to %s', (_description, values) => {
    expect(listSigners(editSignedContent(values))[0].changedFacts).toEqual([]);
  });
});

describe('keepSignaturesCurrent', () => {
  const officeEdit = editSignedContent({ 'deceased.firstName': 'Rosina' });

  it('keeps a signature current after an office change to a signed fact', () => {
    expect(listSigners(keepSignaturesCurrent(signedContent, officeEdit))[0].changedFacts).toEqual(
      [],
    );
  });

  it('leaves the signed statement unchanged', () => {
    expect(keepSignaturesCurrent(signedContent, officeEdit).signatures[0]?.statement).toContain(
      'Rosa Bellini',
    );
  });

  it('does not count a signature as a cremation declaration when the office chooses cremation', () => {
    const content = editSignedContent({
      'funeral.disposition': 'cremation',
      'principal.isNearestRelative': true,
    });
    const [principal] = listSigners(keepSignaturesCurrent(signedContent, content));
    expect(hasSignedCremationParagraph(principal)).toBe(false);
  });

  it('does not restore a signature that was already outdated', () => {
    expect(listSigners(keepSignaturesCurrent(officeEdit, officeEdit))[0].changedFacts).toEqual([
      'deceased',
    ]);
  });
});
