import { describe, expect, it, vi } from 'vitest';
import { matchError } from '../support/errors.js';
import { signIn } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

describe('HTTP app', () => {
  it('answers GET /health without a token', async () => {
    const server = await startTestServer();

    await server.api.get('/health').expect(200);
  });

  it('returns 404 in the error format for an unknown route', async () => {
    const server = await startTestServer();

    expect(await server.api.get('/unknown')).toMatchObject(matchError(404, 'not_found'));
  });

  it('forbids caching of responses', async () => {
    const user = await signIn(await startTestServer());

    await user.api.get('/me').expect('Cache-Control', 'no-store');
  });

  it('returns 500 without the message of an unexpected error', async () => {
    const server = await startTestServer();
    const user = await signIn(server);
    vi.spyOn(server.db, 'runAsUser').mockRejectedValue(new Error('private-value'));

    const response = await user.api.get('/me');

    expect(response).toMatchObject(matchError(500, 'internal_error'));
    expect(response.text).not.toContain('private-value');
  });
});
