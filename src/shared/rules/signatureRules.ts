import type { ServiceContent } from '../model/serviceContent';
import type { Issue, IssueDetail } from './issue';
import { hasSignedCremationParagraph, listSigners } from './signers';

/** The principal's signature is required whatever the rule set says. */
export function checkSignatures(content: ServiceContent): Issue[] {
  return listSigners(content).flatMap((signer): Issue[] => {
    const field = `signatures.${signer.id}`;
    const isPrincipal = signer.type === 'principal';
    const [changedFact] = signer.changedFacts;
    if (changedFact) {
      return [
        {
          field,
          code: 'signature_outdated',
          changedFact,
          severity: isPrincipal ? 'error' : 'warning',
        },
      ];
    }
    return isPrincipal && !signer.signature
      ? [{ field, code: 'signature_required', severity: 'error' }]
      : [];
  });
}

export function checkNearestRelativesSigned(content: ServiceContent): IssueDetail | null {
  if (content.funeral.disposition !== 'cremation') return null;
  const relatives = listSigners(content).filter((signer) => signer.facts.hasCremationParagraph);
  if (relatives.length === 0) return { code: 'no_nearest_relatives' };
  const signedCount = relatives.filter(hasSignedCremationParagraph).length;
  return signedCount < relatives.length
    ? { code: 'relatives_unsigned', signedCount, relativeCount: relatives.length }
    : null;
}
