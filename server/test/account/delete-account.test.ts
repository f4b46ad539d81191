import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock.js';
import { runCleanup } from '../../src/jobs/cleanup.js';
import { startServerWithConversation } from '../support/chat.js';
import { matchError } from '../support/errors.js';
import {
  createTestPost,
  createTestResident,
  getMe,
  signIn,
  startServerWithBuilding,
} from '../support/factories.js';
import { listReports, reportPost } from '../support/moderation.js';
import { uploadTestPhoto } from '../support/photos.js';
import { sendTestMessage } from '../support/sockets.js';
import { readDataDirectory } from '../support/storage.js';

describe('DELETE /me', () => {
  it('ends every login session', async () => {
    const { server, resident } = await startServerWithBuilding();
    server.clock.advance(MINUTE_MS);
    const secondSession = await signIn(server, resident.email);

    await resident.api.delete('/me');

    expect(await secondSession.api.get('/me')).toMatchObject(matchError(401, 'unauthenticated'));
  });

  it('disconnects open sockets', async () => {
    const { resident, residentSocket } = await startServerWithConversation();

    await resident.api.delete('/me');

    await expect.poll(() => residentSocket.connected).toBe(false);
  });

  it('leaves no profile value in the data directory after the cleanup job', async () => {
    const { server, building } = await startServerWithBuilding();
    const profile = {
      displayName: 'zephyrine',
      apartmentLabel: 'penthouse',
      bio: 'Plays the oboe',
    };
    const user = await createTestResident(server, building, profile);

    await user.api.delete('/me');
    await runCleanup(server.context);

    const content = await readDataDirectory(server);
    expect(
      [user.email, ...Object.values(profile)].filter((value) => content.includes(value)),
    ).toEqual([]);
  });

  it('keeps text posts and deletes photo-only posts', async () => {
    const { admin, resident } = await startServerWithBuilding();
    const textPost = await createTestPost(resident, {
      photoPaths: [await uploadTestPhoto(resident)],
    });
    await createTestPost(resident, { text: '', photoPaths: [await uploadTestPhoto(resident)] });

    await resident.api.delete('/me');

    expect((await admin.api.get('/feed')).body.items).toMatchObject([
      { id: textPost.id, photos: [] },
    ]);
  });

  it('lets the recipient clear the unread count of a deleted sender', async () => {
    const { admin, resident, adminSocket, residentSocket, conversationId } =
      await startServerWithConversation();
    await sendTestMessage(residentSocket, conversationId);
    await resident.api.delete('/me').expect(204);

    await adminSocket.emitWithAck('message:read', { conversationId, sequence: 1 });

    expect((await admin.api.get(`/conversations/${conversationId}`)).body.unreadCount).toBe(0);
  });

  it('erases the snapshots of reports about the user', async () => {
    const { admin, resident } = await startServerWithBuilding();
    await reportPost(admin, (await createTestPost(resident)).id);

    await resident.api.delete('/me');

    expect(await listReports(admin)).toMatchObject([{ snapshotText: null }]);
  });

  it('promotes a successor to the last admin', async () => {
    const { admin, resident } = await startServerWithBuilding();

    await admin.api.delete('/me');

    expect((await getMe(resident)).membership.role).toBe('admin');
  });

  it('lets the address sign in to a new, empty account', async () => {
    const { server, resident } = await startServerWithBuilding();
    await resident.api.delete('/me');

    const user = await signIn(server, resident.email);

    expect(user.id).not.toBe(resident.id);
    expect(await getMe(user)).toMatchObject({ user: { displayName: null }, membership: null });
  });
});
