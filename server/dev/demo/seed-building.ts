import { invariant } from 'es-toolkit';
import { DAY_MS } from '../../src/clock.js';
import { authorize, type ResidentActor } from '../../src/modules/auth/access.js';
import type { Session } from '../../src/modules/auth/schemas.js';
import { sendSignInLink } from '../../src/modules/auth/sign-in-links.js';
import { verifySignIn } from '../../src/modules/auth/verification.js';
import { createBuilding } from '../../src/modules/buildings/service.js';
import type { ProfileRequest } from '../../src/modules/me/schemas.js';
import { updateProfile } from '../../src/modules/me/update-profile.js';
import {
  createJoinRequest,
  decideJoinRequest,
} from '../../src/modules/memberships/join-requests.js';
import { findSignInToken } from '../inbox/mail-text.js';
import { LOOPBACK_ADDRESS } from '../network.js';
import { BUILDING, BUILDING_CREATION_TIME } from './content/building.js';
import {
  ADMIN,
  APPLICANT,
  getDemoEmail,
  NEIGHBORS,
  type ResidentUsername,
} from './content/people.js';
import type { SeedContext } from './context.js';

export type ResidentLookup = (username: ResidentUsername) => Promise<ResidentActor>;

async function seedUser(
  context: SeedContext,
  username: string,
  profile: ProfileRequest,
): Promise<Session> {
  const email = getDemoEmail(username);
  await sendSignInLink(context, { email, language: 'en', clientIp: LOOPBACK_ADDRESS });
  const token = findSignInToken(context.sentMails.at(-1)?.text ?? '');
  invariant(token, `The mail to ${email} holds no sign-in token`);
  const session = await verifySignIn(
    context,
    { token },
    { language: 'en', clientIp: LOOPBACK_ADDRESS },
  );
  await updateProfile(context, session.userId, profile);
  return session;
}

/** Creates the building with its admin, its other residents and one applicant. */
export async function seedBuilding(context: SeedContext): Promise<ResidentLookup> {
  context.clock.setTime(BUILDING_CREATION_TIME);
  const admin = await seedUser(context, ADMIN.username, ADMIN.profile);
  const { inviteCode } = await createBuilding(context, admin.userId, BUILDING);
  invariant(inviteCode, 'createBuilding returned no inviteCode');
  const joinRequest = { inviteCode, clientIp: LOOPBACK_ADDRESS };
  const sessionTokens = new Map<string, string>([[ADMIN.username, admin.sessionToken]]);

  for (const [username, profile] of Object.entries(NEIGHBORS)) {
    context.clock.advance(DAY_MS);
    const { userId, sessionToken } = await seedUser(context, username, profile);
    const membership = await createJoinRequest(context, userId, joinRequest);
    await decideJoinRequest(context, admin.userId, membership.id, 'approve');
    sessionTokens.set(username, sessionToken);
  }

  context.clock.setTime(APPLICANT.requestTime);
  const applicant = await seedUser(context, APPLICANT.username, APPLICANT.profile);
  await createJoinRequest(context, applicant.userId, joinRequest);

  return (username) => authorize(context, sessionTokens.get(username), 'resident');
}
