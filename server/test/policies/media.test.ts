import { describe, expect, it } from 'vitest';
import { openPolicyDatabase, POLICY_VIOLATION } from '../support/policy-database.js';
import { TIMESTAMP } from '../support/rows.js';

const UPLOAD = {
  path: 'photo.jpg',
  uploader_id: 'resident',
  building_id: 'building',
  width: 1,
  height: 1,
  color: '#ffffff',
  created_at: TIMESTAMP,
};
const POST_PHOTO = { post_id: 'post', attached_at: TIMESTAMP };
const MESSAGE_PHOTO = { message_id: 'message', attached_at: TIMESTAMP };
const AVATAR = { building_id: null, attached_at: TIMESTAMP };
const RESIDENT_IDS = ['resident', 'neighbor', 'admin'];

async function openDatabaseWithPhoto(columns = {}) {
  const fixture = await openPolicyDatabase();
  await fixture.db.runAsSystem((system) => system.insert('media', { ...UPLOAD, ...columns }));
  return fixture;
}

describe('media', () => {
  it.each([
    ['an upload', ['resident'], {}],
    ['a post photo', RESIDENT_IDS, POST_PHOTO],
    ['a message photo', ['resident', 'neighbor'], MESSAGE_PHOTO],
    ['an avatar', RESIDENT_IDS, AVATAR],
    ["an applicant's avatar", ['admin', 'applicant'], { ...AVATAR, uploader_id: 'applicant' }],
    ["a removed resident's upload", [], { uploader_id: 'removed' }],
    ['a deleted photo', [], { ...POST_PHOTO, deleted_at: TIMESTAMP }],
  ])('shows %s only to %j', async (_description, expectedIds, columns) => {
    const { listReaderIds } = await openDatabaseWithPhoto(columns);

    expect(await listReaderIds('media')).toEqual(expectedIds);
  });

  it.each([{ uploader_id: 'neighbor' }, { building_id: 'other-building' }, POST_PHOTO])(
    'denies an insert with %j',
    async (columns) => {
      const { queryAs } = await openPolicyDatabase();

      const write = queryAs('resident').insert('media', { ...UPLOAD, ...columns });

      await expect(write).rejects.toThrow(POLICY_VIOLATION);
    },
  );

  it.each([POST_PHOTO, MESSAGE_PHOTO])('lets the uploader set %j', async (changes) => {
    const { queryAs } = await openDatabaseWithPhoto();

    expect(await queryAs('resident').update('media', {}, changes)).toBe(1);
  });

  it.each([
    ["another user's upload", 'resident', { uploader_id: 'neighbor' }, POST_PHOTO],
    ['a photo twice', 'resident', POST_PHOTO, POST_PHOTO],
    ["to another user's post", 'neighbor', { uploader_id: 'neighbor' }, POST_PHOTO],
    ["to another user's message", 'neighbor', { uploader_id: 'neighbor' }, MESSAGE_PHOTO],
    ['an avatar to a post', 'resident', { building_id: null }, POST_PHOTO],
    ['with a new path', 'resident', {}, { ...POST_PHOTO, path: 'new.jpg' }],
  ])('denies attaching %s', async (_description, userId, columns, changes) => {
    const { queryAs } = await openDatabaseWithPhoto(columns);

    const write = queryAs(userId).update('media', {}, changes);

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });

  it('denies a delete by the uploader', async () => {
    const { queryAs } = await openDatabaseWithPhoto();

    const write = queryAs('resident').delete('media', {});

    await expect(write).rejects.toThrow(POLICY_VIOLATION);
  });
});
