import { uniq } from 'es-toolkit/array';
import type { FieldPathOfKind } from '@/shared/model/fields';
import type { IdDocumentType, Relationship } from '@/shared/model/options';
import { formatFullName, type ServiceContent } from '@/shared/model/serviceContent';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { foldText, splitSearchTerms } from '@/shared/text/searchText';

export type TextFieldPath = FieldPathOfKind<'text' | 'code' | 'phone' | 'email'>;

const MAX_SUGGESTION_COUNT = 4;
const usualEmailDomains = ['gmail.com', 'libero.it', 'hotmail.it', 'virgilio.it'];
/** As Italian documents print them. */
const usualIssuers: Record<IdDocumentType, string[]> = {
  id_card: ["Ministero dell'Interno"],
  passport: ['Ministero degli Affari Esteri'],
  licence: ['MIT-UCO'],
};
const relationshipsSharingLastName: (Relationship | null)[] = ['child', 'parent', 'sibling'];
const spouseRelationships: (Relationship | null)[] = ['spouse', 'civil_partner'];

function listIssuers(type: IdDocumentType | null): string[] {
  return type ? usualIssuers[type] : [];
}

function listCandidates(
  path: TextFieldPath,
  { principal, deceased, death }: ServiceContent,
  usualPlaces: RuleSet['usualPlaces'],
): string[] {
  switch (path) {
    case 'principal.email': {
      const [localPart, domain] = principal.email.split('@');
      return domain === undefined ? [] : usualEmailDomains.map((name) => `${localPart}@${name}`);
    }
    case 'principal.idDoc.issuer':
      return listIssuers(principal.idDoc.type);
    case 'deceased.idDoc.issuer':
      return listIssuers(deceased.idDoc.type);
    case 'deceased.lastName':
      return relationshipsSharingLastName.includes(principal.relationship)
        ? [principal.lastName]
        : [];
    case 'deceased.spouseName':
      return spouseRelationships.includes(principal.relationship)
        ? [formatFullName(principal)]
        : [];
    case 'death.place':
      if (death.placeType === 'home') return [deceased.residence, principal.address];
      return death.placeType === 'hospital' ? usualPlaces.hospitals : [];
    case 'funeral.ceremonyPlace':
      return usualPlaces.churches;
    case 'funeral.cemetery':
      return usualPlaces.cemeteries;
    case 'funeral.crematorium':
      return usualPlaces.crematoria;
    case 'funeral.transferDestination':
      return [...usualPlaces.viewingRooms, deceased.residence];
    default:
      return [];
  }
}

/** Returns the likely answers that contain every typed word, and none once one is chosen. */
export function listTextSuggestions(
  path: TextFieldPath,
  typedText: string,
  content: ServiceContent,
  ruleSet: RuleSet,
): string[] {
  const candidates = uniq(listCandidates(path, content, ruleSet.usualPlaces)).filter(Boolean);
  if (candidates.includes(typedText)) return [];
  const terms = splitSearchTerms(typedText);
  return candidates
    .filter((candidate) => terms.every((term) => foldText(candidate).includes(term)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
