import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { startTestServer, TEST_ENVIRONMENT } from '../support/test-server.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const IOS_APP_ID = 'ABCDE12345.org.example.palier';
const ANDROID_PACKAGE = 'org.example.palier';
const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));

describe('app link associations', () => {
  it('gives the iOS app the sign-in and invite paths', async () => {
    const server = await startTestServer({ IOS_APP_ID });

    const { body } = await server.api.get(APPLE_PATH).expect('Content-Type', /application\/json/);

    expect(body.applinks.details).toEqual([
      { appIDs: [IOS_APP_ID], components: [{ '/': '/auth/open' }, { '/': '/invite/*' }] },
    ]);
  });

  it('lists the Android package with each fingerprint in upper case', async () => {
    const server = await startTestServer({
      ANDROID_PACKAGE,
      ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
    });

    expect((await server.api.get(ANDROID_PATH)).body).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: FINGERPRINTS,
        },
      },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])(
    'returns 404 for %s with incomplete settings',
    async (path) => {
      const server = await startTestServer({ ANDROID_PACKAGE });

      await server.api.get(path).expect(404);
    },
  );

  it.each(['IOS_APP_ID', 'ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS'])(
    'rejects a malformed %s',
    (name) => {
      expect(() => parseConfig({ ...TEST_ENVIRONMENT, [name]: 'palier' })).toThrow(name);
    },
  );
});
