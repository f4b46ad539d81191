import jsQR from 'jsqr';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestUser, startServerWithBuilding, type TestUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

async function decodePosterLink(user: TestUser) {
  const { text } = await user.api.get('/building/poster').expect(200);
  const svg = text.match(/<svg.*<\/svg>/s)?.[0] ?? '';
  const { data, info } = await sharp(Buffer.from(svg))
    .resize(400)
    .extend({ top: 40, right: 40, bottom: 40, left: 40, background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR.default(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

describe('GET /building/poster', () => {
  it('has a QR code that decodes to the invite link', async () => {
    const { building, resident } = await startServerWithBuilding();

    expect(await decodePosterLink(resident)).toBe(
      `https://palier.example/invite/${building.inviteCode}`,
    );
  });

  it('encodes the current code, which gives a new user a pending membership', async () => {
    const { server, admin } = await startServerWithBuilding();
    await admin.api.post('/building/invite-code').expect(200);
    const inviteCode = (await decodePosterLink(admin))?.split('/').at(-1);
    const user = await createTestUser(server);

    const { body } = await user.api.post('/join').send({ inviteCode });

    expect(body.status).toBe('pending');
  });

  it('shows the name, the code and three steps', async () => {
    const {
      building: { inviteCode },
      resident,
    } = await startServerWithBuilding();

    const { text } = await resident.api.get('/building/poster');

    expect(text).toContain('Rue Test 12</h1>');
    expect(text).toContain(`${inviteCode.slice(0, 4)} ${inviteCode.slice(4)}`);
    expect(text.match(/<li>/g)).toHaveLength(3);
  });
});

describe('GET /invite/:code', () => {
  it.each([
    ['the code', 'K7MP 4XRD'],
    ['the app link', 'href="palier://invite/K7MP4XRD"'],
    ['the download link', 'href="https://store.example/palier"'],
  ])('shows %s', async (_title, expectedText) => {
    const server = await startTestServer({ IOS_APP_URL: 'https://store.example/palier' });

    expect((await server.api.get('/invite/k7mp-4xrd')).text).toContain(expectedText);
  });

  it('does not reveal whether the code is valid', async () => {
    const { server, building, admin } = await startServerWithBuilding();
    const path = `/invite/${building.inviteCode}`;
    const { text: expectedText } = await server.api.get(path).expect(200);

    await admin.api.post('/building/invite-code').expect(200);

    expect((await server.api.get(path)).text).toBe(expectedText);
  });
});
