jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
// StatusBar mounts under renderRouter's fake timers and later passes its fake handle to the real
// clearImmediate. That corrupts Node's count of immediates, and a later setImmediate never runs.
jest.mock('expo-status-bar', () => ({ StatusBar: () => null }));
