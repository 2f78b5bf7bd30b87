import type { IdDocument, ServiceContent } from './serviceContent';

function createEmptyIdDocument(): IdDocument {
  return {
    type: null,
    number: '',
    issuer: '',
    issueDate: null,
    expiryDate: null,
    source: 'manual',
  };
}

export function createEmptyContent(): ServiceContent {
  const person = {
    firstName: '',
    lastName: '',
    taxCode: '',
    hasNoTaxCode: false,
    birthDate: null,
    birthPlace: '',
  };
  return {
    principal: {
      ...person,
      idDoc: createEmptyIdDocument(),
      relationship: null,
      phone: '',
      email: '',
      address: '',
      isNearestRelative: false,
    },
    deceased: {
      ...person,
      idDoc: createEmptyIdDocument(),
      sex: null,
      citizenship: '',
      residence: '',
      maritalStatus: null,
      spouseName: '',
    },
    death: { dateTime: null, placeType: null, place: '', causeCategory: null, doctor: '' },
    funeral: {
      dateTime: null,
      ceremonyPlace: '',
      disposition: null,
      cemetery: '',
      burialType: null,
      crematorium: '',
      ashesDestination: null,
      transferDateTime: null,
      transferDestination: '',
    },
    procedures: [],
    familyMembers: [],
    signatures: [],
    photo: null,
  };
}
