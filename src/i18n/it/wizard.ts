import type { wizard as en } from '../en/wizard';

export const wizard: typeof en = {
  newService: 'Nuovo servizio',
  stepPosition: 'Passo {{position}} di {{total}}',
  stepBar: 'Avanzamento',
  stepList: 'Passi',
  stepStatus: {
    current: 'In corso',
    untouched: 'Da compilare',
    complete: 'Completo',
    error_one: '{{count}} dato da correggere',
    error_other: '{{count}} dati da correggere',
    unsigned: 'Non ancora firmato',
    signed: 'Firmato',
  },
  saveState: { saved: 'Salvato', saving: 'Salvo…', failed: 'Non salvato' },
  saveFailure:
    'Le modifiche restano in questa schermata. Libera spazio sul dispositivo per salvarle.',
  closeUnsaved: {
    title: 'Chiudere senza salvare?',
    message: 'Le ultime modifiche non sono state salvate: se chiudi ora andranno perse.',
    confirm: 'Chiudi comunque',
  },
  deleteDraft: {
    action: 'Elimina bozza',
    title: 'Eliminare questa bozza?',
    message:
      "Dati, foto e firme saranno eliminati da questo dispositivo. L'operazione non si può annullare.",
    editMessage:
      "Le tue modifiche saranno eliminate da questo dispositivo. La versione dell'ufficio resta com'è.",
    failedTitle: 'Impossibile eliminare la bozza',
    failedMessage: 'È ancora su questo dispositivo. Libera spazio e riprova.',
  },
  readOnly: 'Sola lettura',
  unavailable: {
    sent: {
      title: 'Servizio inviato',
      message: "L'ufficio lo ha ricevuto e i dati sono stati rimossi da questo dispositivo.",
    },
    missing: {
      title: 'Questa bozza non è sul dispositivo',
      message: 'È stata eliminata, oppure chiusa senza inserire nulla.',
    },
    failed: {
      title: 'Impossibile aprire il servizio',
      message: 'Non è andato perso nulla. Aprilo di nuovo da Servizi.',
    },
    action: 'Vai a Servizi',
  },
  sections: {
    contacts: 'Recapiti',
    residenceAndFamily: 'Residenza e famiglia',
    idDocument: "Documento d'identità",
    deathTime: 'Quando',
    deathPlace: 'Dove',
    certification: 'Certificazione',
    ceremony: 'Cerimonia',
    destination: 'Destinazione',
    transfer: 'Trasferimento',
  },
  date: { label: 'Data', placeholder: 'GG/MM/AAAA' },
  time: { label: 'Ora', placeholder: 'HH:MM' },
  dateTimeInputs: {
    death: { dateTime: { date: 'Data del decesso', time: 'Ora del decesso' } },
    funeral: {
      dateTime: { date: 'Data del funerale', time: 'Ora del funerale' },
      transferDateTime: { date: 'Data del trasferimento', time: 'Ora del trasferimento' },
    },
  },
  openPicker: 'Scegli: {{field}}',
  suggestions: 'Suggerimenti: {{field}}',
  clear: 'Cancella',
  clearField: 'Cancella: {{field}}',
  sameAsPrincipal: 'Come il committente',
  taxCode: {
    filledFields: { sex: 'sesso', birthDate: 'data di nascita', birthPlace: 'luogo di nascita' },
    filledOne: 'Dal codice: {{last}}',
    filledSeveral: 'Dal codice: {{others}} e {{last}}',
    chooseCentury: 'Il codice ammette due anni di nascita. Qual è quello giusto?',
    birthDate: 'Il codice fiscale indica questa data di nascita.',
    birthPlace: 'Il codice fiscale indica {{place}}',
  },
  procedures: {
    groups: {
      permits: 'Autorizzazioni',
      notices: 'Avvisi',
      transport: 'Trasporto',
      other: 'Altro',
    },
    explanation: "L'elenco segue le tue risposte. Le pratiche aperte non bloccano l'invio.",
    showOthers_one: 'Mostra {{count}} pratica non prevista',
    showOthers_other: 'Mostra {{count}} pratiche non previste',
    irrelevant: 'Non previste per questo servizio',
    addNote: 'Aggiungi una nota: {{procedure}}',
    note: 'Nota',
    noteFor: 'Nota: {{procedure}}',
  },
};
