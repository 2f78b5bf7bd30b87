import { getMockContext } from 'expo-router/testing-library';

/** Runs the production index.ts, as the phone does when it starts the app's process. */
export function loadEntryFile() {
  // Jest has no require.context, which Metro provides.
  jest.doMock('@/startup/routeContext', () => ({ routeContext: getMockContext('src/app') }));
  jest.requireActual('../../../index');
}
