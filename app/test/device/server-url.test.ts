import { resolveServerUrl } from '../../src/device/server-url';

test('a trailing slash is removed from the server URL', () => {
  expect(resolveServerUrl('https://deals.example/')).toBe('https://deals.example');
});

test('a native bundle without a server URL throws an error that names the variable', () => {
  expect(() => resolveServerUrl(undefined)).toThrow('EXPO_PUBLIC_SERVER_URL');
});
