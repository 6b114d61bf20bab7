import { expect, it } from 'vitest';
import { parseConfig } from './config';
import { createProductionAdapters } from './production-adapters';

const environment = {
  DATABASE_URL: 'postgres://localhost/ironweek',
  MEDIA_DIRECTORY: '/var/lib/ironweek/media',
  TOKEN_SECRET: '3f9c1a7be2d04856a1c9e07b5d3f8a62',
};

it('needs three variables, and treats an empty one as missing', () => {
  expect(parseConfig({ ...environment, PORT: '' })).toMatchObject({ PORT: 3000, CORS_ORIGINS: [] });
  expect(() => parseConfig({ MEDIA_DIRECTORY: '' })).toThrow(
    /DATABASE_URL.*MEDIA_DIRECTORY.*TOKEN_SECRET: is required/s,
  );
});

it.each([
  ['TOKEN_SECRET', { TOKEN_SECRET: 'secret' }],
  ['TOKEN_SECRET', { TOKEN_SECRET: 'changeme'.repeat(8) }],
  ['DATABASE_URL', { DATABASE_URL: 'localhost' }],
  ['PORT', { PORT: '70000' }],
  ['RATE_LIMIT_MULTIPLIER', { RATE_LIMIT_MULTIPLIER: '0' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['SMTP_URL', { SMTP_URL: 'mail.example.com' }],
  ['APP_STORE_APP_ID', { APP_STORE_BUNDLE_ID: 'com.example.ironweek' }],
  [
    'APP_STORE_ROOT_CERTIFICATES',
    { APP_STORE_BUNDLE_ID: 'a', APP_STORE_APP_ID: '1', APP_STORE_ROOT_CERTIFICATES: 'missing.cer' },
  ],
  ['GOOGLE_PLAY_PUBLIC_KEY', { GOOGLE_PLAY_PACKAGE_NAME: 'a', GOOGLE_PLAY_PUBLIC_KEY: 'AAAA' }],
])('names %s when given %j', async (expectedName, overrides) => {
  const loadSettings = async () => createProductionAdapters(parseConfig({ ...environment, ...overrides }));

  await expect(loadSettings()).rejects.toThrow(`${expectedName}:`);
});
