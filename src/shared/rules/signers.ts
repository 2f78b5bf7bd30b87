import { pick } from 'es-toolkit/object';
import type { Relationship } from '../model/options';
import { formatFullName, type ServiceContent } from '../model/serviceContent';
import { PRINCIPAL_SIGNER_ID, type Signature, type StatementFacts } from '../model/signature';
import { foldText } from '../text/searchText';

/** One signature slot. */
export interface Signer {
  id: string;
  type: Signature['signerType'];
  name: string;
  relationship: Relationship | null;
  /** What this signer's statement would say now. */
  facts: StatementFacts;
  signature: Signature | null;
  /** The facts that have changed since `signature` was made. Any of them makes it outdated. */
  changedFacts: (keyof StatementFacts)[];
}

type SignerIdentity = Pick<Signer, 'id' | 'type' | 'name' | 'relationship'> & {
  isNearestRelative: boolean;
};

function listChangedFacts(signature: Signature, facts: StatementFacts): Signer['changedFacts'] {
  const signedFactNames = Object.keys(signature.facts) as Signer['changedFacts'];
  return signedFactNames.filter((name) => {
    const acceptedValues = [signature.facts[name], signature.amendedFacts?.[name]];
    // A corrected capital or accent names the same person, so it needs no new signature.
    return !acceptedValues.some(
      (value) => value !== undefined && foldText(String(value)) === foldText(String(facts[name])),
    );
  });
}

function createSigner(
  content: ServiceContent,
  { isNearestRelative, ...identity }: SignerIdentity,
): Signer {
  const facts: StatementFacts = {
    signer: identity.name,
    deceased: formatFullName(content.deceased),
    principal: formatFullName(content.principal),
    relationship: identity.relationship,
    disposition: content.funeral.disposition,
    hasCremationParagraph: isNearestRelative && content.funeral.disposition === 'cremation',
  };
  const signature = content.signatures.find(({ signerId }) => signerId === identity.id) ?? null;
  const changedFacts = signature ? listChangedFacts(signature, facts) : [];
  return { ...identity, facts, signature, changedFacts };
}

/** Returns the principal, then each family member. */
export function listSigners(content: ServiceContent): [Signer, ...Signer[]] {
  const { relationship, isNearestRelative } = content.principal;
  const name = formatFullName(content.principal);
  return [
    createSigner(content, {
      id: PRINCIPAL_SIGNER_ID,
      type: 'principal',
      name,
      relationship,
      isNearestRelative,
    }),
    ...content.familyMembers.map(({ phone: _phone, ...member }) =>
      createSigner(content, { ...member, type: 'family' }),
    ),
  ];
}

export function hasCurrentSignature(signer: Signer): signer is Signer & { signature: Signature } {
  return signer.signature !== null && signer.changedFacts.length === 0;
}

/** False also for a current signature that was made before the office chose cremation. */
export function hasSignedCremationParagraph(signer: Signer): boolean {
  return hasCurrentSignature(signer) && signer.signature.facts.hasCremationParagraph;
}

/**
 * Returns `next` with each signature that was current in `previous` still current, for a change
 * that the office made. The signed `statement` and `facts` are never altered.
 */
export function keepSignaturesCurrent(
  previous: ServiceContent,
  next: ServiceContent,
): ServiceContent {
  const currentIds = listSigners(previous)
    .filter(hasCurrentSignature)
    .map(({ signature }) => signature.id);
  const nextSigners = listSigners(next);
  const signatures = next.signatures.map((signature) => {
    const signer = nextSigners.find(({ id }) => id === signature.signerId);
    if (!signer || !currentIds.includes(signature.id)) return signature;
    if (signer.changedFacts.length === 0) return signature;
    const amendedFacts = { ...signature.amendedFacts, ...pick(signer.facts, signer.changedFacts) };
    return { ...signature, amendedFacts };
  });
  return { ...next, signatures };
}
