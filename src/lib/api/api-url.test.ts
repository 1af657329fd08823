import { resolveApiUrl } from './api-url';

it.each(['http://api.example.com', undefined])('rejects the address %s in a release build', (configuredUrl) => {
  expect(() => resolveApiUrl({ configuredUrl, metroHost: undefined, isDevelopment: false })).toThrow(
    'A release build requires an https:// address',
  );
});

it('removes a trailing slash', () => {
  expect(resolveApiUrl({ configuredUrl: 'https://api.example.com/', metroHost: undefined, isDevelopment: false })).toBe(
    'https://api.example.com',
  );
});

it("defaults to the Metro server's host in a development build", () => {
  expect(resolveApiUrl({ configuredUrl: undefined, metroHost: '192.168.1.20:8081', isDevelopment: true })).toBe(
    'http://192.168.1.20:4000',
  );
});
