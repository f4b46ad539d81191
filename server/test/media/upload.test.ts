import { once } from 'node:events';
import { connect } from 'node:net';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { startServerWithConversation } from '../support/chat.js';
import { matchError, matchFieldError } from '../support/errors.js';
import { signIn, startServerWithBuilding } from '../support/factories.js';
import { createTestImage, uploadFile, uploadTestPhoto } from '../support/photos.js';
import { sendTestMessage } from '../support/sockets.js';
import { listMediaFiles, listRows } from '../support/storage.js';
import { startTestServer } from '../support/test-server.js';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const jpegBytes = await createTestImage(400, 300).jpeg().toBuffer();

async function storeAndDownload(bytes: Buffer, size = 'full', purpose = 'post') {
  const { resident } = await startServerWithBuilding();
  const { body: photo } = await uploadFile(resident, bytes, purpose).expect(200);
  const { body } = await resident.api.get(`/media/${photo.path}`).query({ size }).expect(200);
  return sharp(body);
}

describe('POST /media', () => {
  it('returns the size, the color and a path under the building', async () => {
    const { resident, building } = await startServerWithBuilding();

    const { body } = await uploadFile(resident, jpegBytes);

    expect(body).toEqual({
      path: expect.stringContaining(`buildings/${building.id}/`),
      width: 400,
      height: 300,
      color: expect.stringMatching(/^#f.0.0.$/),
    });
  });

  it('stores the avatar of a user without a membership under the user', async () => {
    const user = await signIn(await startTestServer());

    expect(await uploadTestPhoto(user, 'avatar')).toContain(`users/${user.id}/`);
  });

  it('applies EXIF orientation 6 and resizes 4032×3024 to 1536×2048', async () => {
    const bytes = await createTestImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const image = await storeAndDownload(bytes);

    expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  });

  it('strips EXIF metadata, GPS tags included', async () => {
    const bytes = await createTestImage()
      .withExif({ IFD3: { GPSLatitude: '45/1 45/1 0/1' } })
      .jpeg()
      .toBuffer();

    const image = await storeAndDownload(bytes);

    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it.each([
    ['post', 900],
    ['avatar', 340],
  ])('limits the small variant of a %s photo to %i pixels', async (purpose, width) => {
    const bytes = await createTestImage(1200, 600).webp().toBuffer();

    const image = await storeAndDownload(bytes, 'small', purpose);

    expect(await image.metadata()).toMatchObject({ width });
  });

  it('gives a transparent PNG a white background', async () => {
    const bytes = await createTestImage(1, 1, 'transparent').png().toBuffer();

    const image = await storeAndDownload(bytes);

    expect([...(await image.raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it.each([
    ['HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['SVG', Buffer.from('<svg width="9" height="9"/>')],
    ['text', Buffer.from('Plain text')],
    ['truncated JPEG', jpegBytes.subarray(0, -300)],
  ])('returns 415 for %s bytes named .jpg, and stores nothing', async (_format, bytes) => {
    const { server, resident } = await startServerWithBuilding();

    const response = await uploadFile(resident, bytes);

    expect(response).toMatchObject(matchError(415, 'unsupported_photo'));
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('accepts exactly 10 MB', async () => {
    const { resident } = await startServerWithBuilding();

    const response = await uploadFile(resident, Buffer.concat([jpegBytes], MAX_BYTE_COUNT));

    expect(response.status).toBe(200);
  });

  it('returns 413 for 10 MB and one byte, and stores nothing', async () => {
    const { server, resident } = await startServerWithBuilding();

    const response = await uploadFile(resident, Buffer.concat([jpegBytes], MAX_BYTE_COUNT + 1));

    expect(response).toMatchObject(matchError(413, 'photo_too_large'));
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('returns 413 for 30,000×30,000 pixels from the header alone', async () => {
    const { resident } = await startServerWithBuilding();
    const bytes = Buffer.from(jpegBytes);
    const frameHeaderOffset = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(30_000, frameHeaderOffset + 5);
    bytes.writeUInt16BE(30_000, frameHeaderOffset + 7);

    const response = await uploadFile(resident, bytes);

    expect(response).toMatchObject(matchError(413, 'photo_too_large'));
  });

  it('returns 400 for a multipart body without its closing boundary', async () => {
    const { resident } = await startServerWithBuilding();

    const response = await resident.api
      .post('/media')
      .type(MULTIPART_TYPE)
      .send(`${PART_HEADER}bytes`);

    expect(response).toMatchObject(matchFieldError('file'));
  });

  it('stores nothing when the connection closes during the upload', async () => {
    const { server, resident } = await startServerWithBuilding();
    const headerLines = [
      'POST /media HTTP/1.1',
      'Host: 127.0.0.1',
      `Authorization: Bearer ${resident.sessionToken}`,
      `Content-Type: ${MULTIPART_TYPE}`,
      'Content-Length: 100000',
    ];
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');

    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${PART_HEADER}`);
    await once(socket.end(jpegBytes).resume(), 'close');

    expect(await listRows(server, 'media')).toEqual([]);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('acknowledges a message before ten parallel 10 MB uploads complete', async () => {
    const { admin, residentSocket, conversationId } = await startServerWithConversation();
    const bytes = Buffer.concat(
      [await createTestImage(2000, 1500).jpeg().toBuffer()],
      MAX_BYTE_COUNT,
    );
    const uploads = Array.from({ length: 10 }, async () => uploadFile(admin, bytes).expect(200));
    await Promise.race(uploads);

    const firstResult = await Promise.race([
      Promise.all(uploads),
      sendTestMessage(residentSocket, conversationId),
    ]);
    await Promise.all(uploads);

    expect(firstResult).toHaveProperty('message');
  });
});
