import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { matchError } from '../support/errors.js';
import { requestSignInLink } from '../support/factories.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

const email = 'marie@example.org';

function verifyCode(server: TestServer, code: string) {
  return server.api.post('/auth/verify').send({ email, code });
}

async function submitWrongCodes(server: TestServer, validCode: string, attemptCount: number) {
  const wrongCode = validCode === '00000000' ? '11111111' : '00000000';
  await Promise.all(range(attemptCount).map(() => verifyCode(server, wrongCode).expect(410)));
}

describe('POST /auth/verify with a code', () => {
  it.each(['', ' ', '-'])('accepts the code with the separator %j', async (separator) => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, email);

    await verifyCode(server, code.slice(0, 4) + separator + code.slice(4)).expect(200);
  });

  it('accepts an earlier code after a resend', async () => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, email);
    server.clock.advance(MINUTE_MS);
    await requestSignInLink(server, email);

    await verifyCode(server, code).expect(200);
  });

  it('returns 410 for the code of another address', async () => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, 'other@example.org');

    const response = await verifyCode(server, code);

    expect(response).toMatchObject(matchError(410, 'code_invalid', { field: 'code' }));
  });

  it('returns 410 for an expired code', async () => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, email);
    server.clock.advance(30 * MINUTE_MS);

    await verifyCode(server, code).expect(410);
  });

  it('returns 410 for a used code', async () => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, email);
    await verifyCode(server, code).expect(200);

    await verifyCode(server, code).expect(410);
  });

  it('accepts the code after 19 wrong codes', async () => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, email);
    await submitWrongCodes(server, code, 19);

    await verifyCode(server, code).expect(200);
  });

  it('returns 429 for the valid code after 20 wrong codes', async () => {
    const server = await startTestServer();
    const { code } = await requestSignInLink(server, email);
    await submitWrongCodes(server, code, 20);

    const response = await verifyCode(server, code);

    expect(response).toMatchObject(matchError(429, 'too_many_code_attempts'));
  });

  it('keeps the link valid after 20 wrong codes', async () => {
    const server = await startTestServer();
    const { code, token } = await requestSignInLink(server, email);
    await submitWrongCodes(server, code, 20);

    await server.api.post('/auth/verify').send({ token }).expect(200);
  });

  it('accepts codes again 24 hours after 20 wrong codes', async () => {
    const server = await startTestServer();
    const firstLink = await requestSignInLink(server, email);
    await submitWrongCodes(server, firstLink.code, 20);
    server.clock.advance(DAY_MS);
    const { code } = await requestSignInLink(server, email);

    await verifyCode(server, code).expect(200);
  });
});
