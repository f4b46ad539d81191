import { randomUUID } from 'node:crypto';
import { saveInfoEntry } from '../../src/modules/info/service.js';
import { INFO_ENTRIES } from './content/info.js';
import { ADMIN } from './content/people.js';
import type { SeedContext } from './context.js';
import type { ResidentLookup } from './seed-building.js';

export async function seedInfo(context: SeedContext, getResident: ResidentLookup): Promise<void> {
  const admin = await getResident(ADMIN.username);
  for (const entry of INFO_ENTRIES) {
    await saveInfoEntry(context, admin, { id: randomUUID(), ...entry });
  }
}
