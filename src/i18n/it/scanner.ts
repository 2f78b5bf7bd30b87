import type { scanner as en } from '../en/scanner';

export const scanner: typeof en = {
  scanId: 'Scansiona documento',
  skip: 'Salta',
  typeInstead: 'Inserisci i dati a mano',
  permissionReason:
    'Cipresso usa la fotocamera per leggere il documento. Le foto sono lette su questo dispositivo ed eliminate subito.',
  front: {
    eyebrow: 'Foto 1 di 2',
    title: 'Fronte del documento',
    hint: "Carta d'identità, patente, tessera sanitaria o passaporto. Evita i riflessi.",
  },
  back: {
    eyebrow: 'Foto 2 di 2',
    title: "Ora l'altro lato",
    hint: "Il primo lato è stato letto. Gira il documento: l'altro lato conferma i dati.",
  },
  problems: {
    illegible: {
      title: 'Foto non leggibile',
      message:
        'Tieni fermo e, se è sfocata, allontanati un poco. Con poca luce, accendi la torcia.',
    },
    unknown_document: {
      title: 'Documento non riconosciuto',
      message:
        'Riprova inquadrandolo per intero. Se è straniero, inizia dal lato con le righe di <<<.',
    },
    same_side: {
      title: 'È di nuovo lo stesso lato',
      message: 'Gira il documento o salta questo lato.',
    },
    different_people: {
      title: 'I due lati sembrano di persone diverse',
      message: 'Verifica che sia lo stesso documento o salta questo lato.',
    },
  },
  review: {
    title: 'Controlla i dati',
    bothSides: 'Fronte e retro',
    healthCard: 'Tessera sanitaria',
    healthCardNote:
      "La tessera sanitaria non è un documento d'identità: compila solo i dati anagrafici.",
    document: 'Documento',
    check: 'Confronta con il documento',
    chooseCentury: "Il secolo non è stato letto. Scegli l'anno.",
    confidence: '{{field}}: affidabilità {{percent}}%',
    uncertainCount_one: '{{count}} campo da controllare',
    uncertainCount_other: '{{count}} campi da controllare',
    replaces: 'Sostituisce «{{value}}»',
    removes: 'Rimuove «{{value}}»',
    keep: 'Mantieni',
    keepValue: 'Mantieni «{{value}}»',
    privacy: 'Letto su questo dispositivo. Le foto sono state eliminate.',
    scanAgain: 'Ripeti',
  },
};
