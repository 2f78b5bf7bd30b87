import type { today as en } from '../en/today';

export const today: typeof en = {
  updated: 'Aggiornato {{age}} ({{time}})',
  refresh: 'Aggiorna',
  types: { transfer: 'Trasferimento', funeral: 'Funerale' },
  empty: 'Nessun trasferimento o funerale nei prossimi 7 giorni.',
  loading: "Caricamento dell'agenda",
  failed: "Impossibile caricare l'agenda",
  unavailableMessage:
    'Trasferimenti e funerali compariranno al prossimo aggiornamento. Puoi comunque registrare un servizio.',
  uncoveredDays: "L'agenda dal giorno {{date}} comparirà al prossimo aggiornamento.",
};
