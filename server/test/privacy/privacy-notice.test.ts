import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { runCleanup } from '../../src/jobs/cleanup.js';
import type { PrivacyNotice } from '../../src/modules/privacy/schemas.js';
import { RETENTION_MS } from '../../src/retention.js';
import { createTestBuilding, leaveBuilding } from '../support/factories.js';
import { uploadTestPhoto } from '../support/photos.js';
import { listRows } from '../support/storage.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

const UNIT_MS: Record<string, number> = { minutes: MINUTE_MS, hours: HOUR_MS, days: DAY_MS };

async function listParagraphs(server: TestServer) {
  const notice: PrivacyNotice = (await server.api.get('/privacy/notice').expect(200)).body;
  return notice.sections.flatMap((section) => section.paragraphs);
}

async function getStatedPeriodMs(server: TestServer, label: string) {
  const paragraph = (await listParagraphs(server)).find((text) => text.startsWith(label));
  const [, amount, unit = ''] = paragraph?.match(/: (\d+) (\w+)/) ?? [];
  if (!UNIT_MS[unit]) throw new Error(`The notice states no period for "${label}"`);
  return Number(amount) * UNIT_MS[unit];
}

/** Starts a server that holds one expiring row of each kind. */
async function startServerWithExpiringRows() {
  const server = await startTestServer();
  const { admin } = await createTestBuilding(server);
  await uploadTestPhoto(admin);
  await server.api.post('/auth/verify').send({ email: admin.email, code: '00000000' });
  await server.api.post('/account/delete').type('form').send({ email: admin.email });
  await leaveBuilding(admin);
  return server;
}

describe('GET /privacy/notice', () => {
  it.each([
    'Test Operator',
    'operator@palier.example',
    'not end-to-end encrypted',
    'can read the database, including chats and votes',
    'https://palier.example/account/delete',
  ])('states "%s"', async (expectedText) => {
    const paragraphs = await listParagraphs(await startTestServer());

    expect(paragraphs.join('\n')).toContain(expectedText);
  });

  it.each([
    ['sign_in_links', 'Links to sign in'],
    ['deletion_links', 'Links to sign in or to delete'],
    ['sign_in_failures', 'Failed attempts'],
    ['sessions', 'A device’s sign-in'],
    ['media', 'Photos uploaded'],
    ['buildings', 'A building'],
  ] as const)('states the period after which the cleanup job deletes %s', async (table, label) => {
    const server = await startServerWithExpiringRows();

    server.clock.advance((await getStatedPeriodMs(server, label)) - 1);
    await runCleanup(server.context);
    expect(await listRows(server, table)).toHaveLength(1);

    server.clock.advance(1);
    await runCleanup(server.context);
    expect(await listRows(server, table)).toEqual([]);
  });

  it('states the period of the backup command', async () => {
    expect(await getStatedPeriodMs(await startTestServer(), 'Backups')).toBe(RETENTION_MS.backup);
  });
});

describe('GET /privacy', () => {
  it('shows every paragraph of the notice', async () => {
    const server = await startTestServer();
    const paragraphs = await listParagraphs(server);

    const { text } = await server.api.get('/privacy').expect('Content-Type', /html/);

    expect(paragraphs.filter((paragraph) => !text.includes(paragraph))).toEqual([]);
  });
});
