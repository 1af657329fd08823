import { expect, it } from 'vitest';
import {
  accessTokenConfigSchema,
  databaseConfigSchema,
  httpConfigSchema,
  mediaStoreConfigSchema,
  parseConfig,
  publicUrlConfigSchema,
  workerConfigSchema,
} from './config.ts';

it.each([
  ['DATABASE_URL', 'is missing', databaseConfigSchema, {}],
  ['PUBLIC_URL', 'is not https', publicUrlConfigSchema, { PUBLIC_URL: 'http://roomtrue.example.com' }],
  ['ACCESS_TOKEN_SECRET', 'is short', accessTokenConfigSchema, { ACCESS_TOKEN_SECRET: 'abcdefghijklmnop' }],
  ['ACCESS_TOKEN_SECRET', 'is repetitive', accessTokenConfigSchema, { ACCESS_TOKEN_SECRET: 'secret'.repeat(8) }],
  ['MEDIA_DIRECTORY', 'is empty', mediaStoreConfigSchema, { MEDIA_DIRECTORY: '' }],
  ['S3_BUCKET', 'is missing for the S3 store', mediaStoreConfigSchema, { MEDIA_STORE: 's3' }],
  ['TLS_CERTIFICATE_FILE', 'is missing without a proxy', httpConfigSchema, {}],
  ['TLS_KEY_FILE', 'is missing beside a certificate', httpConfigSchema, { TLS_CERTIFICATE_FILE: 'tls.crt' }],
  ['TRUSTED_PROXIES', 'is not an address', httpConfigSchema, { TRUSTED_PROXIES: 'true' }],
  ['TRUSTED_PROXIES', 'includes every address', httpConfigSchema, { TRUSTED_PROXIES: '0.0.0.0/0' }],
  ['SMTP_URL', 'is missing', workerConfigSchema, { MAIL_FROM: 'roomtrue@example.com' }],
])('names %s when it %s', (variableName, _condition, schema, environment) => {
  expect(() => parseConfig(schema, environment)).toThrow(variableName);
});

it('accepts a list of proxies in place of a certificate', () => {
  const config = parseConfig(httpConfigSchema, { TRUSTED_PROXIES: '127.0.0.1, 127.1.0.0/16' });

  expect(config.TRUSTED_PROXIES).toEqual(['127.0.0.1', '127.1.0.0/16']);
});
