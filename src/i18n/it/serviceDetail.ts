import type { serviceDetail as en } from '../en/serviceDetail';

export const serviceDetail: typeof en = {
  reference: 'Servizio {{reference}}',
  loading: 'Caricamento del servizio',
  updated: 'Aggiornato {{timeAgo}}',
  unsentEditTitle: 'Le tue modifiche non compaiono ancora',
  unsentEditMessage:
    "Sono in una bozza su questo dispositivo. Inviala per aggiornare la versione dell'ufficio.",
  continueEditing: 'Continua la modifica',
  viewChanges: 'Vedi le modifiche',
  cachedTitle: 'Copia salvata',
  cachedMessage: "L'ufficio potrebbe avere una versione più recente.",
  offlineMessage: 'Questo servizio non è sul dispositivo. Si aprirà appena torna la connessione.',
  unreachableMessage: "Questo servizio non è sul dispositivo e l'ufficio non è raggiungibile.",
  goneTitle: 'Servizio non più disponibile',
  goneMessage: "È stato rimosso o assegnato ad altri. Se ti serve ancora, chiedi all'ufficio.",
  failedTitle: 'Impossibile aprire il servizio',
  failedMessage: 'Non è andato perso nulla. Libera spazio sul dispositivo e riprova.',
  documents: {
    title: 'Documenti',
    onlineOnly: 'Solo online, mai salvati sul dispositivo',
    offline: 'Per i documenti serve una connessione',
    loadFailed: 'Impossibile caricare i documenti',
    empty: 'Ancora nessun documento',
    openFailedTitle: 'Impossibile aprire il documento',
    openFailedMessage: 'Controlla la connessione e riprova.',
  },
};
