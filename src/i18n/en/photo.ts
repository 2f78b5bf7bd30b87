export const photo = {
  title: 'Photo of the deceased',
  add: 'Add photo',
  replace: 'Replace photo',
  remove: 'Remove photo',
  use: 'Use photo',
  useCamera: 'Use the camera',
  chooseFromGallery: 'Choose from gallery',
  cameraTitle: 'Photograph a portrait',
  cameraHint:
    'Lay the picture flat, with all of it in view. Tilt it a little if the glass reflects.',
  permissionReason:
    'Cipresso needs the camera to photograph a portrait. The photo goes only to the office.',
  viewHint: 'Shows the photo at full size',
  unavailable: 'The office holds this photo. It stays with the service.',
  removalTitle: 'Remove the photo?',
  device: {
    description: 'Goes to the office with the service',
    removalMessage: 'It will be deleted from this draft.',
  },
  office: {
    description: 'Held by the office',
    removalMessage: 'It will be removed at the office when you send this service.',
  },
  problems: {
    too_large: {
      title: 'This photo is too large',
      message: 'A photo can be 10 MB at most. Use another one.',
    },
    unreadable: {
      title: "Couldn't open the photo",
      message: 'Nothing was changed. Try again, or use another one.',
    },
    draft_not_saved: {
      title: "Your latest changes aren't saved",
      message:
        'Opening the gallery now could lose them. Free some space on this device and try again.',
    },
  },
};
