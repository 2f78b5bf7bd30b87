import type { conflict as en } from '../en/conflict';

export const conflict: typeof en = {
  title: 'Modificato in ufficio',
  explanation:
    "L'ufficio ha modificato il servizio mentre ci lavoravi. Le tue modifiche sono al sicuro.",
  reload: 'Ricarica e riapplica',
  loading: "Caricamento della versione dell'ufficio",
  introWithClashes_one:
    "Tu e l'ufficio avete modificato lo stesso dato. Scegli il valore da mantenere.",
  introWithClashes_other:
    "Tu e l'ufficio avete modificato gli stessi {{count}} dati. Scegli i valori da mantenere.",
  introWithoutClashes:
    "Le tue modifiche e quelle dell'ufficio non si sovrappongono, quindi restano tutte.",
  sections: { both: 'Da scegliere', office: "Modifiche dell'ufficio", local: 'Le tue modifiche' },
  sides: { local: 'La tua versione', office: "Versione dell'ufficio" },
  values: {
    empty: 'Lasciato vuoto',
    photo: {
      local: 'La foto aggiunta su questo dispositivo',
      office: 'La foto conservata in ufficio',
    },
    yes: 'Sì',
    no: 'No',
    added: 'Aggiunto/a',
    kept: 'Resta in elenco',
    removed: 'Rimosso/a',
  },
  properties: { name: 'Nome', note: 'Nota' },
  choicesLeft_one: 'Manca {{count}} scelta',
  choicesLeft_other: 'Mancano {{count}} scelte',
  reapplyHint: "Potrai controllare tutto prima dell'invio.",
  reapply: 'Riapplica le mie modifiche',
  notSaved:
    'Salvataggio non riuscito. Non è andato perso nulla. Libera spazio sul dispositivo e riprova.',
  unavailable: {
    offline: {
      title: '$t(common.availableOnceOnline)',
      message:
        "Per la versione dell'ufficio serve una connessione. Le tue modifiche sono al sicuro su questo dispositivo.",
    },
    gone: {
      title: 'Servizio non più disponibile',
      message:
        "Il servizio non è più assegnato a te. Le tue modifiche sono al sicuro: chiedi all'ufficio.",
    },
    otherEdit: {
      title: "C'è un'altra modifica in corso",
      message:
        "Su questo dispositivo c'è un'altra bozza dello stesso servizio. Prima inviala o eliminala.",
    },
    resolved: {
      title: 'Niente da riapplicare',
      message: 'Questo servizio non ha modifiche in sospeso.',
    },
    failed: {
      title: 'Impossibile caricare le modifiche',
      message: 'Non è andato perso nulla. Le tue modifiche sono ancora su questo dispositivo.',
    },
  },
};
