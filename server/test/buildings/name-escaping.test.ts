import { describe, expect, it } from 'vitest';
import { pinPost } from '../support/content.js';
import { createTestBuilding, createTestPost, createTestResident } from '../support/factories.js';
import { clearNotifications, listMails } from '../support/notifications.js';
import { startTestServer } from '../support/test-server.js';

const NAME = '<b>x</b>';
const ESCAPED_NAME = '&lt;b&gt;x&lt;/b&gt;';

async function startServerWithMarkupName() {
  const server = await startTestServer();
  const building = await createTestBuilding(server, { name: NAME });
  await createTestResident(server, building);
  return { server, admin: building.admin };
}

describe(`a building named ${NAME}`, () => {
  it('stays text in the poster', async () => {
    const { admin } = await startServerWithMarkupName();

    const { text } = await admin.api.get('/building/poster');

    expect(text).toContain(ESCAPED_NAME);
    expect(text).not.toContain(NAME);
  });

  it('stays text in the approval mail', async () => {
    const { server } = await startServerWithMarkupName();

    const mail = (await listMails(server)).at(-1);

    expect(mail?.html).toContain(ESCAPED_NAME);
    expect(mail?.html).not.toContain(NAME);
  });

  it('stays text in the notice mail', async () => {
    const { server, admin } = await startServerWithMarkupName();
    const { id } = await createTestPost(admin, { text: NAME });
    await clearNotifications(server);

    await pinPost(admin, id, { shouldMail: true }).expect(200);

    const [mail] = await listMails(server);
    expect(mail?.subject).toBe(`Notice for ${NAME}`);
    expect(mail?.html).toContain(`Notice for ${ESCAPED_NAME}`);
    expect(mail?.html).not.toContain(NAME);
  });
});
