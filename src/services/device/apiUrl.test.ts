import { resolveApiUrl } from './apiUrl';

const developmentBundleUrl = 'http://192.168.1.20:8081/index.bundle?platform=ios';

test('the configured URL takes precedence and loses its trailing slash', () => {
  const apiUrl = resolveApiUrl({ configuredUrl: 'https://api.example.com/', developmentBundleUrl });

  expect(apiUrl).toBe('https://api.example.com');
});

test("a development build defaults to port 8000 on Metro's host", () => {
  const apiUrl = resolveApiUrl({ configuredUrl: undefined, developmentBundleUrl });

  expect(apiUrl).toBe('http://192.168.1.20:8000');
});

test('a release build without a URL throws an error that names the variable', () => {
  expect(() => resolveApiUrl({ configuredUrl: undefined })).toThrow(
    'EXPO_PUBLIC_API_URL is not set',
  );
});

test('a URL without a scheme is rejected', () => {
  expect(() => resolveApiUrl({ configuredUrl: 'api.example.com' })).toThrow(
    'must start with https://',
  );
});
