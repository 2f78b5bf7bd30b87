import type { queue as en } from '../en/queue';

export const queue: typeof en = {
  title: 'Coda di invio',
  retryNow: 'Riprova ora',
  sections: { needsYou: 'Da sistemare', waiting: 'In attesa' },
  queued: { today: 'In coda dalle {{time}}', earlier: 'In coda dal giorno {{date}}, ore {{time}}' },
  returned: {
    today: 'Restituito alle {{time}}',
    earlier: 'Restituito in data {{date}} alle {{time}}',
  },
  reference: 'Rif. {{reference}}',
  tooLarge:
    "Il servizio è troppo grande per il gestionale. Rimuovi la foto o chiedi all'ufficio di aumentare il limite di caricamento.",
  formerHome:
    "Non fai più parte dell'impresa di questa bozza. Chiedi all'ufficio, o aprila per eliminarla.",
  reopen: {
    label: 'Riapri',
    hint: 'Riporta il servizio in bozza',
    unavailable: 'In attesa di conferma',
    tooLateTitle: 'Invio già in corso',
    tooLateMessage:
      "L'ufficio potrebbe aver già ricevuto il servizio. Potrai modificarlo appena risulta inviato.",
  },
  empty: {
    title: 'Niente da inviare',
    message: "Un servizio completato resta qui finché l'ufficio non lo riceve.",
  },
  loadFailed: {
    title: 'Impossibile leggere la coda',
    message: 'Non è andato perso nulla. I servizi sono ancora su questo dispositivo.',
  },
  nextStep: {
    waitForConnection: {
      short: 'In attesa di connessione',
      long: 'Nessuna connessione. È al sicuro su questo dispositivo e partirà appena torni online.',
    },
    waitForTurn: {
      short: 'Partirà a breve',
      long: 'È al sicuro su questo dispositivo e partirà a breve.',
    },
    signIn: {
      short: 'Accedi per inviare',
      long: 'Accedi per inviare. Nel frattempo è al sicuro su questo dispositivo.',
    },
    retry: {
      short: 'Prossimo tentativo alle {{time}}',
      long: '{{cause}} Non è andato perso nulla. Prossimo tentativo alle {{time}}.',
    },
    upload: {
      short: 'Invio immagine {{uploadNumber}} di {{uploadCount}}',
      long: 'Invio immagine {{uploadNumber}} di {{uploadCount}}. Puoi continuare a lavorare.',
    },
    waitForReceipt: {
      short: "In attesa dell'ufficio",
      long: "In attesa della conferma dell'ufficio.",
    },
    correct: {
      short_one: '{{count}} dato da correggere',
      short_other: '{{count}} dati da correggere',
      long_one: "L'ufficio chiede una correzione. Apportala e invia di nuovo.",
      long_other: "L'ufficio chiede {{count}} correzioni. Apportale e invia di nuovo.",
    },
    readMessage: {
      short: "Non accettato dall'ufficio",
      long: 'Non è andato perso nulla. Riapri il servizio per inviarlo di nuovo o eliminarlo.',
    },
    reapply: {
      short: 'Modificato in ufficio',
      long: 'Modificato in ufficio. Ricaricalo e riapplica le tue modifiche.',
    },
  },
  failures: {
    network: "L'ufficio non è raggiungibile.",
    server: 'Il gestionale non è disponibile.',
    device: "Il dispositivo non è riuscito a salvare l'avanzamento.",
  },
};
