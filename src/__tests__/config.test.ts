import { transformSync } from '@babel/core';

import { resolveApiOrigin } from '../config';

const METRO_URL = 'http://localhost:8081/index.bundle?platform=ios';

it.each([
  ['a simulator', METRO_URL, 'http://localhost:8000'],
  ['an emulator', 'http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8000'],
  ['a phone on Wi-Fi', 'http://192.0.2.20:8081/index.bundle', 'http://192.0.2.20:8000'],
  ['an embedded bundle', 'file:///Fallnah.app/main.jsbundle', 'http://localhost:8000'],
])('derives the debug origin for %s', (_, bundleUrl, expectedOrigin) => {
  const origin = resolveApiOrigin({ bundleUrl, configuredOrigin: undefined, isDevelopment: true });

  expect(origin).toBe(expectedOrigin);
});

it.each([true, false])('uses the configured origin when isDevelopment is %s', (isDevelopment) => {
  const configuredOrigin = 'https://api.example.org/';

  const origin = resolveApiOrigin({ bundleUrl: METRO_URL, configuredOrigin, isDevelopment });

  expect(origin).toBe('https://api.example.org');
});

it.each([undefined, '', 'https://', 'http://localhost:8000'])(
  'refuses the origin %p in a release build',
  (configuredOrigin) => {
    expect(() =>
      resolveApiOrigin({ bundleUrl: METRO_URL, configuredOrigin, isDevelopment: false }),
    ).toThrow('FALLNAH_API_ORIGIN must start with https://');
  },
);

it('compiles no other environment variable into the app', () => {
  const { code } = transformSync('process.env.PATH;', { filename: 'index.js' });

  expect(code).toBe('process.env.PATH;');
});
