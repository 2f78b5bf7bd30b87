import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  roles: { owner: 'Titolare', operator: 'Operatore' },
  funeralHome: 'Impresa funebre',
  thisDevice: 'Questo dispositivo',
  lastSync: 'Aggiornato',
  notSynced: 'Non di recente',
  storage: 'Spazio occupato',
  unsent: 'Non inviati',
  none: 'Nessuno',
  notifications: 'Notifiche',
  notificationStatus: { granted: 'Attive', askable: 'Da attivare', blocked: 'Disattivate' },
  appearance: 'Aspetto',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Chiaro', dark: 'Scuro' },
  language: 'Lingua',
  languages: { system: 'Sistema', en: 'English', it: 'Italiano' },
  about: 'Informazioni',
  version: 'Versione',
  pages: { privacy: 'Privacy', credits: 'Fonti dei dati' },
  topics: {
    storage: {
      title: 'Cifrati sul dispositivo',
      text: 'Bozze, foto e firme sono in un archivio cifrato. La chiave e le credenziali sono nella memoria protetta del dispositivo.',
    },
    afterSending: {
      title: "Eliminati dopo l'invio",
      text: "Quando l'ufficio riceve un servizio, nell'elenco restano solo il riferimento e il nome del defunto. I servizi conservati per l'uso offline sono eliminati 7 giorni dopo l'ultimo utilizzo.",
    },
    documents: {
      title: "Documenti d'identità",
      text: 'Sono letti sul dispositivo. Le foto sono eliminate subito e non vengono mai inviate.',
    },
    accessLog: {
      title: 'Registro degli accessi',
      text: 'Il gestionale registra chi apre o modifica ogni servizio, e quando.',
    },
    diagnostics: {
      title: 'Diagnostica',
      text: "Le segnalazioni di arresto anomalo e le statistiche d'uso del riconoscimento del testo possono essere inviate a Google. Non contengono immagini né dati dei servizi.",
    },
    birthPlaces: {
      title: 'Luoghi di nascita',
      text: "I codici di comuni e Stati provengono dal Ministero dell'Interno, dall'Agenzia delle Entrate e dall'ISTAT, con licenza Creative Commons Attribuzione (CC BY).",
    },
    fonts: {
      title: 'Caratteri e icone',
      text: 'Inter e JetBrains Mono hanno licenza SIL Open Font, Ionicons ha licenza MIT.',
    },
  },
  signOut: {
    action: 'Esci',
    title: "Uscire dall'account?",
    message: 'I tuoi servizi saranno rimossi da questo dispositivo. Restano in ufficio.',
    offlineMessage:
      'Sei offline: non potrai accedere né registrare un servizio finché non torni online.',
    guardTitle: 'Prima di uscire',
    guardMessage_one: 'Un servizio non è arrivato in ufficio. Per uscire, invialo o scartalo.',
    guardMessage_other:
      '{{count}} servizi non sono arrivati in ufficio. Per uscire, inviali o scartali.',
    allSent: 'È arrivato tutto in ufficio.',
    sendNow: 'Invia ora',
    stay: 'Non uscire',
    discard: 'Scarta ed esci',
    discardTitle_one: 'Scartare il servizio?',
    discardTitle_other: 'Scartare {{count}} servizi?',
    discardMessage:
      "Dati, foto e firme saranno eliminati e non arriveranno in ufficio. L'operazione non si può annullare.",
  },
};
