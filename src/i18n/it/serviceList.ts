import type { serviceList as en } from '../en/serviceList';

export const serviceList: typeof en = {
  newService: 'Nuovo servizio',
  search: 'Cerca per nome o riferimento',
  clearSearch: 'Cancella la ricerca',
  stepReached: '{{step}}, passo {{position}} di {{total}}',
  deleteLabel: 'Elimina la bozza: {{name}}',
  deleteTitle: 'Eliminare la bozza «{{name}}»?',
  nothingOnDevice: 'Nessun risultato su questo dispositivo',
  offlineMessage: "Sei offline. Gli altri servizi dell'ufficio compariranno appena torni online.",
  unreachableMessage: "L'ufficio non è raggiungibile: alcuni servizi potrebbero mancare.",
  failed: {
    title: 'Impossibile caricare i servizi',
    message: 'Non è andato perso nulla. Sono ancora su questo dispositivo.',
  },
  empty: {
    all: {
      title: 'Ancora nessun servizio',
      message: 'Tocca Nuovo servizio per registrare il primo.',
    },
    search: {
      title: 'Nessun servizio trovato',
      message: 'Prova con una parte del nome del defunto o del riferimento.',
    },
    draft: {
      title: 'Nessuna bozza',
      message: 'Un servizio resta in bozza finché non è firmato e inviato.',
    },
    to_send: {
      title: 'Niente da inviare',
      message: "Un servizio completato resta qui finché l'ufficio non lo riceve.",
    },
    to_correct: {
      title: 'Niente da correggere',
      message: "Un servizio compare qui quando l'ufficio lo restituisce.",
    },
    sent: {
      title: 'Ancora nessun invio',
      message: 'Qui compaiono i servizi inviati da questo dispositivo.',
    },
    office: {
      title: "Nessun servizio dell'ufficio",
      message: 'Qui compaiono i servizi registrati in ufficio o su un altro dispositivo.',
    },
  },
};
