export const camera = {
  takePhoto: 'Take photo',
  retake: 'Retake',
  torch: 'Torch',
  permissionTitle: 'Camera access is off',
  allow: 'Allow camera',
  startFailed: {
    title: "The camera didn't start",
    message: 'Another app may be using it. Close that app and try again. Nothing was lost.',
  },
  captureFailed: {
    title: "The photo couldn't be taken",
    message: 'Nothing was kept. Take it again.',
  },
};
