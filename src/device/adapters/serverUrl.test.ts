import { describe, expect, it } from 'vitest';
import { parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  it.each([
    ['https://office.example.com', 'https://office.example.com'],
    [' https://example.com/api/ ', 'https://example.com/api'],
    ['http://192.168.1.20:4000/', 'http://192.168.1.20:4000'],
  ])('turns %j into %j', (value, expectedUrl) => {
    expect(parseServerUrl(value)).toBe(expectedUrl);
  });

  it.each([undefined, '', 'office.example.com', 'https://', 'https://example.com?home=1'])(
    'rejects %j and names the setting',
    (value) => {
      expect(() => parseServerUrl(value)).toThrow('EXPO_PUBLIC_SERVER_URL');
    },
  );
});
