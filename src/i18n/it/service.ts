import type * as en from '../en/service';

export const status: typeof en.status = {
  draft: 'Bozza',
  to_send: 'Da inviare',
  sending: 'Invio in corso',
  to_correct: 'Da correggere',
  sent: 'Inviato',
  office: 'Ufficio',
};

export const steps: typeof en.steps = {
  principal: 'Committente',
  deceased: 'Defunto/a',
  death: 'Decesso',
  funeral: 'Funerale',
  procedures: 'Pratiche',
  summary: 'Riepilogo',
};

const person = {
  firstName: 'Nome',
  lastName: 'Cognome',
  taxCode: 'Codice fiscale',
  hasNoTaxCode: 'Senza codice fiscale',
  birthDate: 'Data di nascita',
  birthPlace: 'Luogo di nascita',
  idDoc: {
    type: 'Tipo di documento',
    number: 'Numero del documento',
    issuer: 'Rilasciato da',
    issueDate: 'Data di rilascio',
    expiryDate: 'Data di scadenza',
    source: 'Inserimento del documento',
  },
};

export const fields: typeof en.fields = {
  principal: {
    ...person,
    relationship: 'Parentela',
    phone: 'Telefono',
    email: 'Email',
    address: 'Indirizzo',
    isNearestRelative: 'Parente più prossimo',
  },
  deceased: {
    ...person,
    sex: 'Sesso',
    citizenship: 'Cittadinanza',
    residence: 'Residenza',
    maritalStatus: 'Stato civile',
    spouseName: 'Nome del coniuge',
  },
  death: {
    dateTime: 'Data e ora',
    placeType: 'Tipo di luogo',
    place: 'Luogo',
    causeCategory: 'Causa',
    doctor: 'Medico certificatore',
  },
  funeral: {
    dateTime: 'Data e ora',
    ceremonyPlace: 'Luogo della cerimonia',
    disposition: 'Sepoltura o cremazione',
    cemetery: 'Cimitero',
    burialType: 'Tipo di sepoltura',
    crematorium: 'Crematorio',
    ashesDestination: 'Destinazione delle ceneri',
    transferDateTime: 'Data e ora del trasferimento',
    transferDestination: 'Destinazione del trasferimento',
  },
  photo: 'Foto',
  familyMembers: 'Familiari',
  signatures: 'Firme',
};
