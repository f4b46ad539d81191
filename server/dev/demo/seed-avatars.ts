import { updateProfile } from '../../src/modules/me/update-profile.js';
import { AVATARS, NEIGHBORS } from './content/people.js';
import type { SeedContext } from './context.js';
import type { ResidentLookup } from './seed-building.js';
import { storePicture } from './store-picture.js';

export async function seedAvatars(
  context: SeedContext,
  getResident: ResidentLookup,
): Promise<void> {
  for (const { username, picture } of AVATARS) {
    const resident = await getResident(username);
    const avatarPath = await storePicture(context, resident, picture, { isAvatar: true });
    await updateProfile(context, resident.userId, { ...NEIGHBORS[username], avatarPath });
  }
}
