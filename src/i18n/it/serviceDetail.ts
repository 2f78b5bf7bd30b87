import type { serviceDetail as en } from '../en/serviceDetail';

export const serviceDetail: typeof en = {
  reference: 'Servizio {{reference}}',
  updated: 'Aggiornato {{timeAgo}}',
  unsentEditTitle: 'Qui non vedi la tua modifica',
  unsentEditMessage:
    "È una bozza su questo dispositivo. Inviala per aggiornare la versione dell'ufficio.",
  continueEditing: 'Continua la modifica',
  viewChanges: 'Vedi le modifiche',
  cachedTitle: 'Copia salvata',
  cachedMessage: "L'ufficio potrebbe avere una versione più recente.",
  offlineMessage: 'Questo servizio non è sul dispositivo. Si aprirà quando torna la connessione.',
  unreachableMessage: "Questo servizio non è sul dispositivo e l'ufficio non è raggiungibile.",
  goneTitle: 'Servizio non più disponibile',
  goneMessage: "È stato rimosso o assegnato ad altri. Se ti serve ancora, chiedi all'ufficio.",
  failedTitle: 'Impossibile aprire il servizio',
  failedMessage:
    'Nessun dato è andato perso. Controlla che il dispositivo abbia spazio libero, poi riprova.',
  editFailedTitle: 'Impossibile iniziare la modifica',
  documents: {
    title: 'Documenti',
    onlineOnly: 'I documenti si aprono solo online e non restano mai sul dispositivo.',
    offline: 'Per i documenti serve la connessione',
    loadFailed: 'Impossibile caricare i documenti',
    empty: 'Ancora nessun documento',
    openFailedTitle: 'Impossibile aprire il documento',
    openFailedMessage: 'Controlla la connessione, poi riprova.',
  },
};
