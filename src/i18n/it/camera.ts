import type { camera as en } from '../en/camera';

export const camera: typeof en = {
  takePhoto: 'Scatta foto',
  retake: 'Ripeti',
  torch: 'Torcia',
  permissionTitle: 'Accesso alla fotocamera disattivato',
  allow: "Consenti l'accesso",
  startFailed: {
    title: 'La fotocamera non si è avviata',
    message: "Forse la sta usando un'altra app. Chiudila e riprova. Non è andato perso nulla.",
  },
  captureFailed: {
    title: 'Foto non riuscita',
    message: 'Non è stato conservato nulla. Scatta di nuovo.',
  },
};
