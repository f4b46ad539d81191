import sharp from 'sharp';
import type { TestUser } from './factories.js';

export function createTestImage(width = 40, height = 30, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function uploadFile(user: Pick<TestUser, 'api'>, bytes: Buffer, purpose = 'post') {
  return user.api.post('/media').field('purpose', purpose).attach('file', bytes, 'photo.jpg');
}

/** Uploads a small JPEG, and returns its media path. */
export async function uploadTestPhoto(user: TestUser, purpose = 'post') {
  const bytes = await createTestImage().jpeg().toBuffer();
  const { body } = await uploadFile(user, bytes, purpose).expect(200);
  return body.path as string;
}

/** Uploads and attaches an avatar, and returns its media path. */
export async function createTestAvatar(user: TestUser) {
  const avatarPath = await uploadTestPhoto(user, 'avatar');
  await user.api
    .put('/me/profile')
    .send({ displayName: 'Test User', apartmentLabel: '1A', avatarPath })
    .expect(200);
  return avatarPath;
}
