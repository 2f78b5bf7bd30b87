import type { signature as en } from '../en/signature';

export const signature: typeof en = {
  familyMember: 'Familiare',
  canvas: 'Spazio per la firma',
  signAboveLine: 'Firmi sopra la linea',
  clear: 'Cancella',
  tooShort: 'Firma troppo corta',
  saveFailed: 'Non è stato possibile salvare la firma. È ancora qui: confermi di nuovo.',
  privacyNotice: 'Informativa privacy',
  backToSignature: 'Torna alla firma',
  otherLanguage: 'English',
  faceFamily: 'Ruota verso la famiglia',
  turnBack: 'Ripristina il verso',
  discardTitle: 'Scartare questa firma?',
  discardMessage: 'Non è ancora stata confermata.',
  keepSigning: 'Continua a firmare',
};
