import { pick } from 'es-toolkit/object';
import type { Relationship } from '../model/options';
import type { Language } from '../model/primitives';
import type { Signature } from '../model/signature';
import { optionLabels } from '../text/optionLabels';
import type { RuleSet } from './ruleSet';
import type { Signer } from './signers';
import { fillTemplate, listPlaceholders } from './template';

const MISSING_VALUE = '________';
const placeholderFacts = ['deceased', 'principal', 'relationship', 'disposition'] as const;

/** Replaces the form's labels that do not read well inside a sentence. */
const relationshipWords: Record<Language, Partial<Record<Relationship, string>>> = {
  en: {
    spouse: 'the spouse',
    civil_partner: 'the civil partner',
    cohabitant: 'the cohabitant',
    child: 'a son or daughter',
    parent: 'a parent',
    sibling: 'a sibling',
    grandchild: 'a grandchild',
    nephew_or_niece: 'a nephew or niece',
    in_law: 'an in-law',
    other_relative: 'a relative',
    guardian: 'the guardian',
    other: 'an acquaintance',
  },
  it: {
    grandchild: 'nipote',
    nephew_or_niece: 'nipote',
    other_relative: 'parente',
    other: 'conoscente',
  },
};

function formatRelationship(relationship: Relationship, language: Language): string {
  return (
    relationshipWords[language][relationship] ??
    optionLabels[language].relationship[relationship].toLowerCase()
  );
}

/** Returns the text that `signer` is to sign, in the form that the signature stores. */
export function buildStatement(
  signer: Signer,
  ruleSet: RuleSet,
  language: Language,
): Pick<Signature, 'statement' | 'language' | 'facts'> {
  const { facts } = signer;
  const paragraphs = [ruleSet.statements[signer.type][language]];
  if (facts.hasCremationParagraph) paragraphs.push(ruleSet.statements.cremation[language]);
  const template = paragraphs.join('\n\n');

  const statement = fillTemplate(template, {
    firm: ruleSet.firmName,
    deceased: facts.deceased || MISSING_VALUE,
    principal: facts.principal || MISSING_VALUE,
    relationship: formatRelationship(facts.relationship ?? 'other_relative', language),
    disposition: facts.disposition
      ? optionLabels[language].disposition[facts.disposition].toLowerCase()
      : MISSING_VALUE,
  });
  const mentionedFacts = placeholderFacts.filter((name) =>
    listPlaceholders(template).includes(name),
  );
  return {
    statement,
    language,
    facts: pick(facts, ['signer', 'hasCremationParagraph', ...mentionedFacts]),
  };
}

export function buildPrivacyNotice(ruleSet: RuleSet, language: Language): string {
  return fillTemplate(ruleSet.privacyNotice[language], { firm: ruleSet.firmName });
}
