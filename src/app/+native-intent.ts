const SSO_REDIRECT_PATTERN = /^cipresso:\/\/sso\/?(?=\?|$)/;

/** Hands a single sign-on redirect to Sign-in. After a cold start nothing else is waiting for it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(SSO_REDIRECT_PATTERN, '/sign-in');
}
