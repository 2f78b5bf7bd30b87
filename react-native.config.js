const { hasCrashlytics } = require('./plugins/firebaseFiles');

// Firebase's native code and build scripts fail without its configuration files.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: hasCrashlytics
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
