import type { photo as en } from '../en/photo';

export const photo: typeof en = {
  title: 'Foto del defunto',
  add: 'Aggiungi foto',
  replace: 'Cambia foto',
  remove: 'Rimuovi foto',
  use: 'Usa foto',
  useCamera: 'Usa la fotocamera',
  chooseFromGallery: 'Scegli dalla galleria',
  cameraTitle: 'Fotografa un ritratto',
  cameraHint:
    'Appoggia la foto in piano e inquadrala per intero. Inclinala leggermente se il vetro riflette.',
  permissionReason:
    "Cipresso usa la fotocamera per fotografare un ritratto. La foto viene inviata solo all'ufficio.",
  viewHint: 'Mostra la foto a schermo intero',
  unavailable: 'La foto è conservata in ufficio e resta nel servizio.',
  removalTitle: 'Rimuovere la foto?',
  device: {
    description: "Sarà inviata all'ufficio con il servizio",
    removalMessage: 'Sarà eliminata da questa bozza.',
  },
  office: {
    description: 'Conservata in ufficio',
    removalMessage: 'Sarà rimossa in ufficio quando invierai il servizio.',
  },
  problems: {
    too_large: {
      title: 'La foto è troppo grande',
      message: "Una foto può occupare al massimo 10 MB. Usane un'altra.",
    },
    unreadable: {
      title: 'Impossibile aprire la foto',
      message: "Non è cambiato nulla. Riprova o usane un'altra.",
    },
    draft_not_saved: {
      title: 'Le ultime modifiche non sono salvate',
      message:
        'Aprendo ora la galleria potresti perderle. Libera spazio sul dispositivo e riprova.',
    },
  },
};
