/** Validates the value of `EXPO_PUBLIC_SERVER_URL` and removes its trailing slash. */
export function parseServerUrl(value = ''): string {
  const serverUrl = value.trim().replace(/\/+$/, '');
  if (!/^https?:\/\/[^\s?#]+$/i.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be the office server's address, such as https://office.example.com: value="${value}"`,
    );
  }
  return serverUrl;
}
