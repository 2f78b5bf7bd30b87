import type { FakeDependencies } from '../fakes/createFakeDependencies';
import type { TestDevice } from '../support/app/createTestDevice';

/** Resolves to the URL with which the stand-in server redirects the browser to the app. */
export async function followStartUrl({ fetch }: FakeDependencies, startUrl: string) {
  const response = await fetch(startUrl, { redirect: 'manual' });
  return response.headers.get('Location')!;
}

/** Closes the browser session before it reports the redirect, and resolves to that one's query. */
export async function interruptSso({ dependencies, runtime }: TestDevice) {
  let callbackUrl = '';
  dependencies.browser.setAuthHandler(async (startUrl) => {
    callbackUrl = await followStartUrl(dependencies, startUrl);
    return null;
  });
  await runtime.authenticator.signInWithSso();
  return Object.fromEntries(new URL(callbackUrl).searchParams);
}
