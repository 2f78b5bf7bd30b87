import type { shell as en } from '../en/shell';

export const shell: typeof en = {
  tabs: { index: 'Oggi', services: 'Servizi', queue: 'Coda', settings: 'Impostazioni' },
  serviceCount_one: '{{count}} servizio',
  serviceCount_other: '{{count}} servizi',
  continueDraft: 'Riprendi bozza',
  officeUnreachable: 'Ufficio non raggiungibile',
  expiryWarning: {
    title_one: 'Connettiti entro un giorno',
    title_other: 'Connettiti entro {{count}} giorni',
    message:
      'Dopo 14 giorni offline dovrai accedere di nuovo. I servizi non inviati restano al sicuro.',
  },
  clockWarning: {
    title: "L'ora del dispositivo non è corretta",
    message: "Imposta data e ora automatiche, perché l'agenda e l'ora delle firme siano esatte.",
  },
  writeFailure: {
    title: 'Operazione non riuscita',
    message: "Lo spazio sul dispositivo potrebbe essere esaurito. Liberane un po' e riprova.",
  },
  error: {
    title: 'Qualcosa non ha funzionato',
    message:
      'Le bozze e i servizi non inviati sono al sicuro su questo dispositivo. Riavvia per continuare.',
    restart: 'Riavvia',
  },
  notFound: {
    title: 'Questa pagina non esiste',
    message: 'Il link potrebbe essere vecchio o incompleto. Non è andato perso nulla.',
    action: 'Vai a Oggi',
  },
  notifications: {
    channel: "Invii all'ufficio",
    sent: 'Servizio inviato',
    needs_corrections: 'Servizio da correggere',
    body: 'Servizio {{serviceRef}}',
  },
};
