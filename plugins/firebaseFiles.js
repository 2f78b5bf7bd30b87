const { existsSync } = require('node:fs');
const path = require('node:path');

function findProjectFile(fileName) {
  return existsSync(path.join(__dirname, '..', fileName)) ? `./${fileName}` : undefined;
}

/** The path of each platform's Firebase configuration, or undefined where it is not supplied. */
const firebaseFiles = {
  android: findProjectFile('google-services.json'),
  ios: findProjectFile('GoogleService-Info.plist'),
};

const hasCrashlytics = Object.values(firebaseFiles).some(Boolean);

module.exports = { firebaseFiles, hasCrashlytics };
