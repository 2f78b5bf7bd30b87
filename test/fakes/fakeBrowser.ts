type AuthHandler = (url: string) => Promise<string | null>;

export function createFakeBrowser() {
  const openedDocumentUrls: string[] = [];
  let handleAuthSession: AuthHandler = async () => null;
  return {
    ssoRedirectUri: 'cipresso://sso',
    openedDocumentUrls,
    openAuthSession: (url: string) => handleAuthSession(url),
    openDocument: async (url: string) => void openedDocumentUrls.push(url),
    /** Sets what the user and the provider do. By default the user closes the page. */
    setAuthHandler(handler: AuthHandler) {
      handleAuthSession = handler;
    },
  };
}
