import type { signIn as en } from '../en/signIn';

export const signIn: typeof en = {
  prompt: "Accedi con l'account del gestionale.",
  tagline: 'Registra un servizio accanto alla famiglia, anche senza campo.',
  email: 'Email',
  password: 'Password',
  emailMissing: 'Inserisci la tua email',
  passwordMissing: 'Inserisci la password',
  showPassword: 'Mostra la password',
  hidePassword: 'Nascondi la password',
  submit: 'Accedi',
  useSso: "Usa l'accesso unico (SSO)",
  encryptionNote: 'I dati sul dispositivo sono cifrati',
  firstConnectionNeeded: 'Per il primo accesso serve una connessione',
  connectionNeeded: 'Per accedere di nuovo serve una connessione',
  chooseHome: "Scegli l'impresa funebre.",
  sessionEnded_zero: 'La sessione è scaduta. Accedi di nuovo per continuare.',
  sessionEnded_one:
    'La sessione è scaduta. Un servizio non inviato è al sicuro su questo dispositivo. Accedi di nuovo per continuare.',
  sessionEnded_other:
    'La sessione è scaduta. {{count}} servizi non inviati sono al sicuro su questo dispositivo. Accedi di nuovo per continuare.',
  databaseFailures: {
    key_lost:
      'Il dispositivo non ha più la chiave dei dati di questo account: può succedere dopo il ripristino di un backup. I servizi già inviati sono al sicuro in ufficio.',
    newer_format:
      "I dati di questo account sono di una versione più recente di Cipresso. Aggiorna l'app per aprirli. Non è andato perso nulla.",
    unreadable:
      'Il dispositivo non riesce a leggere i dati di questo account. Prima di rimuoverli, libera spazio e riavvia il dispositivo. I servizi già inviati sono al sicuro in ufficio.',
  },
  removal: {
    action: 'Rimuovi i dati di questo account',
    title: 'Rimuovere i dati di {{name}}?',
    message_zero: 'Saranno eliminati da questo dispositivo. In ufficio non cambia nulla.',
    message_one:
      "Un servizio non inviato sarà eliminato e non arriverà in ufficio. L'operazione non si può annullare.",
    message_other:
      "{{count}} servizi non inviati saranno eliminati e non arriveranno in ufficio. L'operazione non si può annullare.",
    unreadable:
      "I servizi non inviati andranno registrati di nuovo. L'operazione non si può annullare.",
  },
  failures: {
    invalid_credentials: 'Email o password non corrette.',
    rate_limited: 'Troppi tentativi. Attendi qualche minuto e riprova.',
    unreachable: "L'ufficio non è raggiungibile. Controlla la connessione e riprova.",
    no_home:
      "Questo account non appartiene a un'impresa funebre. Chiedi all'ufficio di aggiungerlo.",
    key_lost: 'Riavvia il dispositivo e riprova. Se non basta, rimuovi i dati di questo account.',
    newer_format: 'Aggiorna Cipresso per accedere a questo account.',
    unreadable:
      'Libera spazio e riavvia il dispositivo. Se non basta, rimuovi i dati di questo account.',
    device_error: "Il dispositivo non ha potuto salvare l'accesso. Libera spazio e riprova.",
    sso_unknown_user:
      "Nel gestionale non c'è un account con questa email. Chiedi all'ufficio di crearlo.",
    sso_denied: "L'accesso unico non è stato completato. Riprova.",
    sso_unavailable: "L'accesso unico non è disponibile. Usa email e password.",
  },
};
