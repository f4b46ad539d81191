import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { TEST_ENVIRONMENT } from '../support/test-server.js';

describe('parseConfig', () => {
  it('applies the defaults of the optional variables', () => {
    expect(parseConfig({ ...TEST_ENVIRONMENT, PORT: undefined })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustProxy: 0,
      rateLimitMultiplier: 1,
      corsOrigins: [],
    });
  });

  it.each(['PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'OPERATOR_NAME', 'OPERATOR_EMAIL'])(
    'names %s when it is missing',
    (name) => {
      expect(() => parseConfig({ ...TEST_ENVIRONMENT, [name]: undefined })).toThrow(name);
    },
  );

  it.each([
    ['PUBLIC_URL', 'http://palier.example'],
    ['PUBLIC_URL', 'http://localhost.palier.example'],
    ['PUBLIC_URL', 'palier.example'],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', ''],
    ['OPERATOR_EMAIL', 'operator'],
    ['PORT', '65536'],
    ['PORT', 'abc'],
    ['RATE_LIMIT_MULTIPLIER', '0'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseConfig({ ...TEST_ENVIRONMENT, [name]: value })).toThrow(name);
  });

  it.each([
    ['PUBLIC_URL', 'https://palier.example/', { publicUrl: 'https://palier.example' }],
    ['PUBLIC_URL', 'http://localhost:3000', { publicUrl: 'http://localhost:3000' }],
    ['PUBLIC_URL', 'http://[::1]:3000', { publicUrl: 'http://[::1]:3000' }],
    ['HOST', '', { host: '127.0.0.1' }],
    ['PORT', '', { port: 3000 }],
    ['IOS_APP_URL', '', { iosAppUrl: undefined }],
    ['TRUST_PROXY', '2', { trustProxy: 2 }],
    ['TRUST_PROXY', 'loopback', { trustProxy: 'loopback' }],
  ])('parses %s=%s', (name, value, expectedConfig) => {
    expect(parseConfig({ ...TEST_ENVIRONMENT, [name]: value })).toMatchObject(expectedConfig);
  });
});
