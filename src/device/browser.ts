export interface Browser {
  /** The address at which single sign-on returns to this app. */
  ssoRedirectUri: string;
  /**
   * Resolves to the URL that reached `ssoRedirectUri`, or to null when the user closes the page.
   * Android delivers the redirect as a link too, and sometimes only as a link, after a null.
   */
  openAuthSession(url: string): Promise<string | null>;
  openDocument(url: string): Promise<void>;
}
