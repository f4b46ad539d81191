import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { deletePhotoFiles } from '../../src/modules/media/files.js';
import { matchError, matchFieldError } from '../support/errors.js';
import {
  createTestApplicant,
  createTestConversation,
  createTestPost,
  createTestResident,
  startServerWithBuilding,
  type TestUser,
} from '../support/factories.js';
import { createTestAvatar, uploadTestPhoto } from '../support/photos.js';
import { connectSocket, sendTestMessage } from '../support/sockets.js';
import { listMediaFiles } from '../support/storage.js';

function publishPhotos(author: TestUser, photoPaths: string[]) {
  return author.api.post('/posts').send({ id: randomUUID(), photoPaths });
}

async function getPhotoStatuses(path: string, users: TestUser[]) {
  const responses = await Promise.all(users.map((user) => user.api.get(`/media/${path}`)));
  return responses.map((response) => response.status);
}

describe('GET /media/:path', () => {
  it('serves an unattached upload to its uploader alone', async () => {
    const { resident, admin } = await startServerWithBuilding();

    const path = await uploadTestPhoto(resident);

    expect(await getPhotoStatuses(path, [resident, admin])).toEqual([200, 404]);
  });

  it('returns 404 if the file is missing from the data directory', async () => {
    const { server, resident } = await startServerWithBuilding();
    const path = await uploadTestPhoto(resident);
    await deletePhotoFiles(server.config.dataDirectory, path);

    expect(await resident.api.get(`/media/${path}`)).toMatchObject(matchError(404, 'not_found'));
  });

  it('serves a chat photo to both members, and not to an admin', async () => {
    const { server, building, resident, admin } = await startServerWithBuilding();
    const neighbor = await createTestResident(server, building);
    const conversationId = await createTestConversation(resident, neighbor);
    const photoPath = await uploadTestPhoto(resident);

    await sendTestMessage(await connectSocket(resident), conversationId, { text: null, photoPath });

    expect(await getPhotoStatuses(photoPath, [resident, neighbor, admin])).toEqual([200, 200, 404]);
  });

  it('serves the avatar of an applicant to an admin, and not to a resident', async () => {
    const { server, building, resident, admin } = await startServerWithBuilding();

    const path = await createTestAvatar(await createTestApplicant(server, building));

    expect(await getPhotoStatuses(path, [admin, resident])).toEqual([200, 404]);
  });

  it('returns 404 for a path outside the media directory', async () => {
    const { resident } = await startServerWithBuilding();

    expect(await getPhotoStatuses('..%2Fpalier.sqlite', [resident])).toEqual([404]);
  });
});

describe('photo attachment', () => {
  it('keeps the order of four photos in a post without text', async () => {
    const { resident } = await startServerWithBuilding();
    const paths = await Promise.all(Array.from({ length: 4 }, () => uploadTestPhoto(resident)));

    const { body } = await publishPhotos(resident, paths.toReversed());

    expect(body.photos).toMatchObject(paths.toReversed().map((path) => ({ path })));
  });

  it('refuses five photos', async () => {
    const { resident } = await startServerWithBuilding();

    const response = await publishPhotos(resident, ['1', '2', '3', '4', '5']);

    expect(response).toMatchObject(matchFieldError('photoPaths'));
  });

  it('refuses the upload of another user', async () => {
    const { resident, admin } = await startServerWithBuilding();

    const response = await publishPhotos(admin, [await uploadTestPhoto(resident)]);

    expect(response).toMatchObject(matchError(404, 'media_not_found'));
  });

  it('refuses a photo that is already attached', async () => {
    const { resident } = await startServerWithBuilding();
    const photoPaths = [await uploadTestPhoto(resident)];
    await createTestPost(resident, { photoPaths });

    const response = await publishPhotos(resident, photoPaths);

    expect(response).toMatchObject(matchError(404, 'media_not_found'));
  });

  it('refuses an upload that is 24 hours old', async () => {
    const { server, resident } = await startServerWithBuilding();
    const path = await uploadTestPhoto(resident);
    server.clock.advance(DAY_MS);

    const response = await publishPhotos(resident, [path]);

    expect(response).toMatchObject(matchError(404, 'media_not_found'));
  });

  it('deletes the files of a replaced avatar', async () => {
    const { server, resident } = await startServerWithBuilding();
    await createTestAvatar(resident);

    const path = await createTestAvatar(resident);

    const expectedFile = expect.stringContaining(path.replace('.jpg', ''));
    expect(await listMediaFiles(server)).toEqual([expectedFile, expectedFile]);
  });
});
