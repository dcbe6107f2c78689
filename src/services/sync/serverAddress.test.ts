import { parseServerUrl } from './serverAddress';

it.each([undefined, ''])('has no server for %p', (url) => {
  expect(parseServerUrl(url)).toBeNull();
});

it('accepts an HTTPS address', () => {
  expect(parseServerUrl('https://sync.example.com/api')).toBe('https://sync.example.com/api');
});

it.each(['http://sync.example.com', 'sync.example.com', 'https://'])('refuses %s', (url) => {
  expect(() => parseServerUrl(url)).toThrow('EXPO_PUBLIC_SYNC_URL');
});
