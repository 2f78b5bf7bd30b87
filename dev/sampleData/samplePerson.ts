import type { ServiceContent } from '@/shared/model/serviceContent';
import { computeCheckCharacter, encodeFirstName, encodeLastName } from '@/shared/rules/taxCode';

type Person = Pick<
  ServiceContent['deceased'],
  'firstName' | 'lastName' | 'sex' | 'birthDate' | 'birthPlace' | 'taxCode' | 'idDoc'
>;

const birthPlaceCodes = {
  Trieste: 'L424',
  Muggia: 'F795',
  Gorizia: 'E098',
  Udine: 'L483',
  Venezia: 'L736',
  Bari: 'A662',
};

/** Returns a fictional person with an identity card and a tax code that matches their details. */
export function createPerson(
  firstName: string,
  lastName: string,
  sex: 'M' | 'F',
  birthDate: string,
  birthPlace: keyof typeof birthPlaceCodes,
): Person {
  const year = birthDate.slice(2, 4);
  const monthLetter = 'ABCDEHLMPRST'.charAt(Number(birthDate.slice(5, 7)) - 1);
  const day = String(Number(birthDate.slice(8)) + (sex === 'F' ? 40 : 0)).padStart(2, '0');
  const nameCode = encodeLastName(lastName) + encodeFirstName(firstName);
  const partialCode = `${nameCode}${year}${monthLetter}${day}${birthPlaceCodes[birthPlace]}`;
  return {
    firstName,
    lastName,
    sex,
    birthDate,
    birthPlace,
    taxCode: partialCode + computeCheckCharacter(partialCode),
    idDoc: {
      type: 'id_card',
      number: `CA0${year}${day}${nameCode.slice(0, 2)}`,
      issuer: 'Comune di Trieste',
      issueDate: '2025-05-12',
      expiryDate: `2034${birthDate.slice(4)}`,
      source: 'manual',
    },
  };
}
