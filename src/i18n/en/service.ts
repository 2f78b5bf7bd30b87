export const status = {
  draft: 'Draft',
  to_send: 'To send',
  sending: 'Sending',
  to_correct: 'To correct',
  sent: 'Sent',
  office: 'Office',
};

export const steps = {
  principal: 'Principal',
  deceased: 'Deceased',
  death: 'Death',
  funeral: 'Funeral',
  procedures: 'Procedures',
  summary: 'Summary',
};

const person = {
  firstName: 'First name',
  lastName: 'Last name',
  taxCode: 'Tax code',
  hasNoTaxCode: 'No tax code',
  birthDate: 'Birth date',
  birthPlace: 'Birth place',
  idDoc: {
    type: 'Document type',
    number: 'Document number',
    issuer: 'Issued by',
    issueDate: 'Issue date',
    expiryDate: 'Expiry date',
    source: 'Document entry',
  },
};

/** Nested like a service, so that `fields.${path}` is the key of any `FieldPath`. */
export const fields = {
  principal: {
    ...person,
    relationship: 'Relationship',
    phone: 'Phone',
    email: 'Email',
    address: 'Address',
    isNearestRelative: 'Nearest relative',
  },
  deceased: {
    ...person,
    sex: 'Sex',
    citizenship: 'Citizenship',
    residence: 'Residence',
    maritalStatus: 'Marital status',
    spouseName: "Spouse's name",
  },
  death: {
    dateTime: 'Date and time',
    placeType: 'Place type',
    place: 'Place',
    causeCategory: 'Cause',
    doctor: 'Certifying doctor',
  },
  funeral: {
    dateTime: 'Date and time',
    ceremonyPlace: 'Ceremony place',
    disposition: 'Burial or cremation',
    cemetery: 'Cemetery',
    burialType: 'Burial type',
    crematorium: 'Crematorium',
    ashesDestination: 'Ashes destination',
    transferDateTime: 'Transfer date and time',
    transferDestination: 'Transfer destination',
  },
  photo: 'Photo',
  familyMembers: 'Family members',
  signatures: 'Signatures',
};
